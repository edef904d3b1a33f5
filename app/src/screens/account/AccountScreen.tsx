import type { Team } from '@attendance/core/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountButton } from '../../components/account/DeleteAccountButton';
import { PreferencesPanel } from '../../components/account/PreferencesPanel';
import { Avatar } from '../../components/kit/Avatar';
import { PanelRow } from '../../components/kit/ListRow';
import { Page } from '../../components/kit/Page';
import { Words } from '../../components/kit/Words';
import { SignOutButton } from '../../components/signin/SignOutButton';
import { leaveTeam } from '../../components/squad/memberActions';
import { useServerAction } from '../../hooks/useServerAction';
import { TeamContext } from '../../hooks/useTeam';
import { useAbout } from '../../queries/about';
import { useMembers } from '../../queries/members';
import { useOffline } from '../../stores/connection';
import { useUser } from '../../stores/session';

function LeaveTeamRow({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const { busy, run } = useServerAction();
  const offline = useOffline();
  const ownPeople = useMembers(team.id).data?.filter((member) => member.mine) ?? [];
  return (
    <PanelRow
      icon="exit-run"
      title={t('squad.leave')}
      subline={team.name}
      disabled={offline || busy || ownPeople.length === 0}
      onPress={() => run(() => leaveTeam(team, ownPeople))}
    />
  );
}

/** A tab of the current team, and a screen of its own for someone who has opened none. */
export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const team = useContext(TeamContext);
  const user = useUser();
  const about = useAbout().data;
  const name = user.name ?? '';
  return (
    <Page title={t('common.tabs.Account')}>
      <PanelRow
        leading={<Avatar name={name} url={user.photoUrl} size={64} />}
        title={name}
        subline={user.email}
        tags={
          <Words look="label" ink="accent">
            {t('profile.editTitle')}
          </Words>
        }
        onPress={() => navigate('EditProfile')}
      />
      {team && (
        <PanelRow
          icon="swap-horizontal"
          title={t('account.switchTeam')}
          subline={t('account.switchTeamHint')}
          onPress={() => navigate('Teams')}
        />
      )}
      <PreferencesPanel serverSendsMail={about?.sendsMail ?? false} />
      {team && <LeaveTeamRow team={team} />}
      <SignOutButton />
      <DeleteAccountButton />
      <Words look="caption" ink="muted" centered>
        {t('account.noTracking')}
        {about?.dataLocation && ` ${t('account.dataLocation', { place: about.dataLocation })}`}
      </Words>
    </Page>
  );
}
