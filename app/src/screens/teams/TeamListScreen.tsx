import type { Team } from '@attendance/core/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/kit/ActionButton';
import { EmptyState } from '../../components/kit/EmptyState';
import { GlyphButton } from '../../components/kit/GlyphButton';
import { Loaded } from '../../components/kit/Loaded';
import { Page } from '../../components/kit/Page';
import { Panel } from '../../components/kit/Panel';
import { Tag } from '../../components/kit/Tag';
import { SubscriptionTag } from '../../components/teams/SubscriptionTag';
import { TeamHeading } from '../../components/teams/TeamHeading';
import { useReadOnly } from '../../hooks/useWriteBlock';
import { openTeam } from '../../navigation/navigator';
import { useTeams } from '../../queries/teams';

function TeamRow({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const count = useReadOnly(team) ? 0 : team.unansweredEvents;
  return (
    <Panel>
      <TeamHeading
        team={team}
        tags={
          <>
            <SubscriptionTag team={team} />
            {count > 0 && <Tag tone="unsure" icon="bell-outline" text={t('teams.unanswered', { count })} />}
          </>
        }
        onPress={() => openTeam(team.id)}
      />
    </Panel>
  );
}

function WaysIn(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      <ActionButton icon="plus" label={t('teams.create')} onPress={() => navigate('NewTeam')} />
      <ActionButton
        kind="outline"
        icon="qrcode-scan"
        label={t('teams.join')}
        onPress={() => navigate('Join')}
      />
    </>
  );
}

export function TeamListScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const teams = useTeams();
  return (
    <Page
      title={t('teams.title')}
      action={
        <GlyphButton
          icon="account-circle-outline"
          ink="onFill"
          label={t('common.tabs.Account')}
          onPress={() => navigate('MyAccount')}
        />
      }
      footer={teams.data?.length ? <WaysIn /> : null}
    >
      <Loaded query={teams}>
        {(list) =>
          list.length > 0 ? (
            list.map((team) => <TeamRow key={team.id} team={team} />)
          ) : (
            <EmptyState
              icon="account-group-outline"
              title={t('teams.emptyTitle')}
              text={t('teams.emptyText')}
            >
              <WaysIn />
            </EmptyState>
          )
        }
      </Loaded>
    </Page>
  );
}
