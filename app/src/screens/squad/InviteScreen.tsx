import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { regenerateTeamLink } from '../../api/invites';
import { ActionButton } from '../../components/kit/ActionButton';
import { askToConfirm } from '../../components/kit/ask';
import { Page } from '../../components/kit/Page';
import { Panel } from '../../components/kit/Panel';
import { Words } from '../../components/kit/Words';
import { InviteCard } from '../../components/squad/InviteCard';
import { useServerAction } from '../../hooks/useServerAction';
import { useTeam } from '../../hooks/useTeam';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import { loadTeams } from '../../queries/teams';
import { showToast } from '../../stores/toasts';

export function InviteScreen(): ReactNode {
  const { t } = useTranslation();
  const team = useTeam();
  const blockedBy = useWriteBlock(team);
  const { busy, run } = useServerAction();

  const regenerate = async (): Promise<void> => {
    const question = { title: t('invite.regenerateTitle'), body: t('invite.regenerateText') };
    if (!(await askToConfirm({ ...question, action: t('invite.regenerate'), danger: true }))) return;
    await regenerateTeamLink(team.id);
    await loadTeams();
    showToast({ text: t('invite.regenerated') });
  };

  return (
    <Page title={t('invite.title')}>
      <Panel>
        <Words role="heading" look="title" centered>
          {team.name}
        </Words>
        <InviteCard
          teamName={team.name}
          code={team.inviteCode}
          explanation={t('invite.intro')}
          blockedBy={blockedBy}
        />
      </Panel>
      {team.isCoach && (
        <ActionButton
          kind="link"
          icon="refresh"
          label={t('invite.regenerate')}
          busy={busy}
          disabled={Boolean(blockedBy)}
          onPress={() => run(regenerate)}
        />
      )}
    </Page>
  );
}
