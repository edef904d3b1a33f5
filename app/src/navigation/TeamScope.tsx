import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../components/kit/ActionButton';
import { EmptyState } from '../components/kit/EmptyState';
import { NotLoaded } from '../components/kit/Loaded';
import { Page } from '../components/kit/Page';
import { TeamContext } from '../hooks/useTeam';
import { useTeamById } from '../queries/teams';
import { useAccount } from '../stores/session';
import { openTeam } from './navigator';

interface TeamScopeProps {
  /** Default: the current team. */
  teamId?: string;
  /** Shown when the user is not in that team. */
  otherwise?: ReactNode;
  children: ReactNode;
}

/** Gives a screen its team, and takes the screen away when the user loses that team. */
export function TeamScope({ teamId, otherwise, children }: TeamScopeProps): ReactNode {
  const { t } = useTranslation();
  const id = useAccount((account) => teamId ?? account.currentTeamId);
  const query = useTeamById(id);
  const team = query.data;
  if (team) {
    return (
      <TeamContext key={team.id} value={team}>
        {children}
      </TeamContext>
    );
  }
  return (
    otherwise ?? (
      <Page title={t('common.appName')}>
        {team === null && !query.isFetching ? (
          <EmptyState
            icon="account-group-outline"
            title={t('common.notLoaded')}
            text={t('refusals.not_found')}
          >
            <ActionButton label={t('teams.title')} onPress={() => openTeam(null)} />
          </EmptyState>
        ) : (
          <NotLoaded query={query} />
        )}
      </Page>
    )
  );
}
