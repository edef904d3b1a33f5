import type { Member, Team } from '@attendance/core/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStats } from '../../queries/stats';
import { AwayToday } from '../absences/AwayToday';
import { ActionButton } from '../kit/ActionButton';
import { Column } from '../kit/Layout';
import { PanelRow } from '../kit/ListRow';
import { Inset, Panel } from '../kit/Panel';
import { SectionTitle } from '../kit/SectionTitle';
import { Words } from '../kit/Words';
import { percentText } from '../stats/percentText';
import { SubscriptionTag } from '../teams/SubscriptionTag';
import { TeamHeading } from '../teams/TeamHeading';
import { inviteProgress } from './roster';

function InviteProgress({ members }: { members: Member[] }): ReactNode {
  const { t } = useTranslation();
  const { joined, throughParent, notReached } = inviteProgress(members);
  const count = throughParent + notReached;
  return (
    <Inset gap={2}>
      <Words look="label">{t('squad.joined', { count: joined })}</Words>
      <Words look="detail" ink="muted">
        {count > 0
          ? t('squad.withoutAccount', { count, throughParent, notReached })
          : t('squad.allHaveAccounts')}
      </Words>
    </Inset>
  );
}

function SeasonRate({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { data: stats, error } = useStats(teamId);
  const missing = t(error ? 'common.notLoaded' : 'common.loading');
  return (
    <PanelRow
      icon="chart-box-outline"
      title={t('squad.seasonRate')}
      subline={
        stats ? t('squad.tickedEvents', { season: stats.season.name, count: stats.events.length }) : missing
      }
      trailing={
        stats && (
          <Words look="title" ink="accent">
            {percentText(stats.rate)}
          </Words>
        )
      }
      onPress={() => navigate('Tabs', { screen: 'Statistics' })}
    />
  );
}

/** All that stands above the squad's rows. */
export function TeamOverview({ team, members }: { team: Team; members: Member[] }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Column>
      <Panel>
        <TeamHeading team={team} tags={<SubscriptionTag team={team} />} />
        <InviteProgress members={members} />
        <ActionButton small icon="qrcode" label={t('invite.title')} onPress={() => navigate('Invite')} />
      </Panel>
      <SeasonRate teamId={team.id} />
      <AwayToday members={members} />
      <SectionTitle title={t('squad.title')} count={members.length} />
    </Column>
  );
}
