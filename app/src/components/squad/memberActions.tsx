// Each asks first where that is needed, and is run through `useServerAction`, which shows a refusal.
import type { Member, PersonalInviteInput, Team } from '@attendance/core/contract';
import { dayIn, ownMemberIds } from '@attendance/core/rules';
import { t } from 'i18next';
import { issuePersonalInvite, regenerateTeamLink } from '../../api/invites';
import { changeRole, removeMember, unlinkParent } from '../../api/members';
import { uploadMemberPhoto } from '../../api/pictures';
import type { DateTexts } from '../../i18n/dateTexts';
import { openTeam } from '../../navigation/navigator';
import { pickPicture } from '../../platform/pickPicture';
import { loadTeams } from '../../queries/teams';
import { openSheet } from '../../stores/sheets';
import { askToChoose, askToConfirm } from '../kit/ask';
import { InviteCard } from './InviteCard';
import { namesOf } from './roster';

export async function showPersonalInvite(
  team: Team,
  member: Member,
  kind: PersonalInviteInput['as'],
  dates: DateTexts,
): Promise<void> {
  const { code, expiresAt } = await issuePersonalInvite(member.id, { as: kind });
  const day = dates.dayWithYear(dayIn(expiresAt, team.timeZone));
  openSheet(t(`invite.personalAction.${kind}`), () => (
    <InviteCard
      teamName={team.name}
      code={code}
      explanation={t(`invite.personal.${kind}`, { name: member.name, day })}
    />
  ));
}

export async function changePhoto(member: Member): Promise<void> {
  const uri = await pickPicture();
  if (uri) await uploadMemberPhoto(member.id, uri);
}

export async function switchRole({ id, name, role }: Member): Promise<void> {
  const change = role === 'coach' ? 'makePlayer' : 'makeCoach';
  const question = { title: name, body: t(`squad.${change}Text`, { name }), action: t(`squad.${change}`) };
  if (await askToConfirm(question)) await changeRole(id, role === 'coach' ? 'player' : 'coach');
}

export async function unlink(member: Member, parent: Member['guardians'][number]): Promise<void> {
  const names = { name: member.name, parent: parent.name };
  const question = { title: t('squad.unlinkName', names), body: t('squad.unlinkText', names) };
  if (await askToConfirm({ ...question, action: t('squad.unlink'), danger: true }))
    await unlinkParent(member.id, parent.userId);
}

export async function removeFromTeam(team: Team, member: Member): Promise<void> {
  const choice = await askToChoose({
    title: t('squad.removeTitle', { name: member.name }),
    body: t('squad.removeText'),
    options: [
      { value: 'regenerate', label: t('squad.removeAndRegenerate'), kind: 'danger' },
      { value: 'keepLink', label: t('squad.removeOnly'), kind: 'dangerOutline' },
    ],
  });
  if (choice) await removeMember(member.id);
  if (choice === 'regenerate') await regenerateTeamLink(team.id);
}

/** Takes some or all of the user's own people out of the team. */
export async function leaveTeam(team: Team, leaving: Member[]): Promise<void> {
  const question = {
    title: t('squad.leaveTitle', { team: team.name }),
    body: t('squad.leaveText', { names: namesOf(leaving) }),
  };
  if (!(await askToConfirm({ ...question, action: t('squad.leave'), danger: true }))) return;
  // Oneself comes first, so that a last coach is refused before any child has left.
  const ownIds = ownMemberIds(team);
  const leavingIds = ownIds.filter((id) => leaving.some((member) => member.id === id));
  for (const id of leavingIds) await removeMember(id);
  await loadTeams();
  if (leavingIds.length === ownIds.length) openTeam(null);
}
