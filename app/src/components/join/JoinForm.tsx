import {
  checkInput,
  type InvitePreview,
  type Joined,
  joinInput,
  type JoinInput,
} from '@attendance/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refusalOf } from '../../api/failure';
import { joinTeam } from '../../api/invites';
import { FormPage } from '../../forms/FormPage';
import { useCheckedForm } from '../../forms/useCheckedForm';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import { WordedFailure } from '../../i18n/failures';
import { openTeam } from '../../navigation/navigator';
import { loadTeams, useTeams } from '../../queries/teams';
import { useUser } from '../../stores/session';
import { ActionButton } from '../kit/ActionButton';
import { Callout } from '../kit/Callout';
import { Panel } from '../kit/Panel';
import { TeamHeading } from '../teams/TeamHeading';
import { BLANK_CHILD, type JoinValues, WhoJoins } from './WhoJoins';

export function JoinForm({ code, invite }: { code: string; invite: InvitePreview }): ReactNode {
  const { t } = useTranslation();
  const { kind, memberName } = invite;
  const isParent = useUser().accountKind === 'parent';
  const joinedTeam = useTeams().data?.find((team) => team.inviteCode === code);

  // Here these two refusals have a cause that their general wording does not name.
  const explainRefusal = (error: unknown): never => {
    const refusal = refusalOf(error)?.code;
    if (refusal === 'not_allowed') throw new WordedFailure(t('join.barred'));
    if (refusal === 'not_found') throw new WordedFailure(`${t('join.invalidTitle')}. ${t('join.invalid')}`);
    throw error;
  };
  const form = useCheckedForm<JoinValues, JoinInput, Joined>({
    defaultValues: { myself: !isParent, withChildren: isParent, children: [BLANK_CHILD] },
    check: ({ myself, withChildren, children }) =>
      checkInput(joinInput, kind === 'team' ? { myself, children: withChildren ? children : [] } : {}),
    save: async (input) => {
      const joined = await joinTeam(code, input).catch(explainRefusal);
      await loadTeams();
      return joined;
    },
    onSaved: ({ teamId }) => openTeam(teamId),
  });

  return (
    <FormPage title={t('join.title')} form={form} saveLabel={t('join.submit')} blockedBy={useWriteBlock()}>
      <Panel>
        <TeamHeading team={invite} />
      </Panel>
      {joinedTeam && !form.saving && (
        <Callout text={t('join.alreadyIn')}>
          <ActionButton small label={t('join.openTeam')} onPress={() => openTeam(joinedTeam.id)} />
        </Callout>
      )}
      {kind === 'team' ? (
        <WhoJoins form={form} />
      ) : (
        <Callout icon="link-variant" text={t(`join.personal.${kind}`, { name: memberName ?? '' })} />
      )}
    </FormPage>
  );
}
