import type { Team } from '@attendance/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteTeam } from '../../api/teams';
import { CoachesOnly } from '../../components/eventPages/CoachesOnly';
import { ActionButton } from '../../components/kit/ActionButton';
import { askToConfirm } from '../../components/kit/ask';
import { Avatar } from '../../components/kit/Avatar';
import { PanelRow } from '../../components/kit/ListRow';
import { Loaded } from '../../components/kit/Loaded';
import { Page } from '../../components/kit/Page';
import { SectionTitle } from '../../components/kit/SectionTitle';
import { OffsetsForm } from '../../components/teams/OffsetsForm';
import { SeasonList } from '../../components/teams/SeasonList';
import { SubscriptionTag } from '../../components/teams/SubscriptionTag';
import { TeamDetailsForm } from '../../components/teams/TeamDetailsForm';
import { useServerAction } from '../../hooks/useServerAction';
import { useTeam } from '../../hooks/useTeam';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import { openTeam } from '../../navigation/navigator';
import type { ScreenProps } from '../../navigation/routes';
import { useSeasons } from '../../queries/stats';
import { loadTeams } from '../../queries/teams';
import { openSheet } from '../../stores/sheets';

function DeleteTeamButton({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const { busy, run } = useServerAction();
  const remove = async (): Promise<void> => {
    const question = {
      title: t('settings.deleteTitle', { name: team.name }),
      body: t('settings.deleteTeamText'),
    };
    if (!(await askToConfirm({ ...question, action: t('settings.deleteForGood'), danger: true }))) return;
    await deleteTeam(team.id);
    openTeam(null);
    await loadTeams();
  };
  return (
    <ActionButton
      kind="dangerOutline"
      icon="delete-outline"
      label={t('settings.deleteTeam')}
      busy={busy}
      blockedBy={useWriteBlock()}
      onPress={() => run(remove)}
    />
  );
}

export function TeamSettingsScreen({ navigation }: ScreenProps<'TeamSettings'>): ReactNode {
  const { t } = useTranslation();
  const team = useTeam();
  const seasons = useSeasons(team.id);

  return (
    <CoachesOnly title={t('settings.title')}>
      <Page title={t('settings.title')}>
        <PanelRow
          leading={<Avatar name={team.name} url={team.logoUrl} size={48} />}
          title={t('settings.details')}
          subline={[team.name, team.sport, team.timeZone].join(' · ')}
          onPress={() =>
            openSheet(t('settings.details'), (close) => <TeamDetailsForm team={team} close={close} />)
          }
        />
        <PanelRow
          icon="bell-ring-outline"
          title={t('settings.offsets')}
          subline={t('settings.offsetsSummary', {
            deadline: team.defaultDeadlineHours,
            reminder: team.reminderHours,
          })}
          onPress={() =>
            openSheet(t('settings.offsets'), (close) => <OffsetsForm team={team} close={close} />)
          }
        />
        <PanelRow
          icon="shield-account-outline"
          title={t('settings.roles')}
          subline={t('settings.rolesHint')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Squad' })}
        />
        <PanelRow
          icon="star-circle-outline"
          title={t('subscription.title')}
          tags={<SubscriptionTag team={team} />}
          onPress={() => navigation.navigate('Subscription')}
        />
        <SectionTitle title={t('settings.seasons')} />
        <Loaded query={seasons}>{(list) => <SeasonList team={team} seasons={list} />}</Loaded>
        <DeleteTeamButton team={team} />
      </Page>
    </CoachesOnly>
  );
}
