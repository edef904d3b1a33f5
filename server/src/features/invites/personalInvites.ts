import type { PersonalInvite, PersonalInviteInput } from '@attendance/core/contract';
import { DAY_MS, dayIn, isAdultOn, toInstant, toMillis } from '@attendance/core/rules';
import type { TeamWrite } from '../../access/teamAccess';
import { loadTeamUsers } from '../../access/teamUsers';
import { found, invalidInput, Refusal } from '../../http/refusal';
import { hashSecret, newInviteCode } from '../../services/secrets';
import { type ActiveMember, loadMember } from '../members/memberViews';
import type { Invite } from './findInvite';
import { type JoinWrite, linkGuardian } from './joiner';

type InviteKind = PersonalInviteInput['as'];

const VALID_DAYS = 14;

/** Checked when the code is issued and again when it is used: a birthday or a claim may lie in between. */
function refuseUnfit(
  { now, team }: Pick<TeamWrite, 'now' | 'team'>,
  member: ActiveMember,
  kind: InviteKind,
): void {
  const isAdult = isAdultOn(member.birthday, dayIn(now, team.timeZone));
  if (member.userId !== null) throw invalidInput({ as: 'has_account' });
  if (kind === 'self' && !isAdult) throw new Refusal('too_young');
  if (kind === 'guardian' && isAdult) throw invalidInput({ as: 'not_a_child' });
}

export async function issuePersonalInvite(
  write: TeamWrite,
  member: ActiveMember,
  kind: InviteKind,
): Promise<PersonalInvite> {
  refuseUnfit(write, member, kind);
  const code = newInviteCode();
  const expiresAt = toInstant(toMillis(write.now) + VALID_DAYS * DAY_MS);
  await write.db
    .insertInto('personalInvites')
    .values({
      codeHash: hashSecret(code),
      teamId: member.teamId,
      memberId: member.id,
      kind,
      issuedBy: write.userId,
      expiresAt,
    })
    .execute();
  return { code, expiresAt };
}

async function claimMember({ db, team, userId, profile }: JoinWrite, member: ActiveMember): Promise<void> {
  const users = await loadTeamUsers(db, team.id);
  if (users.some((user) => user.userId === userId && user.relation === 'self'))
    throw invalidInput({ code: 'already_member' });
  await db
    .updateTable('members')
    .set({ ...profile, userId })
    .where('id', '=', member.id)
    .execute();
  // From now on the member shows the account's picture.
  await db.deleteFrom('images').where('id', '=', member.photoId).execute();
  await db
    .deleteFrom('personalInvites')
    .where('teamId', '=', team.id)
    .where('memberId', '=', member.id)
    .execute();
}

export async function usePersonalInvite(
  write: JoinWrite,
  code: string,
  { kind, memberId }: NonNullable<Invite['personal']>,
): Promise<void> {
  const { db, team, userId, push } = write;
  const member = found(await loadMember(db, memberId));
  const parentIds = member.guardians.map((guardian) => guardian.userId);
  // A parent who opens the link that they meant to pass on must not use it up, or become their own child.
  if (parentIds.includes(userId)) {
    if (kind === 'self') throw invalidInput({ code: 'already_member' });
    return;
  }
  refuseUnfit(write, member, kind);

  await (kind === 'self' ? claimMember(write, member) : linkGuardian(write, [memberId]));
  await db.deleteFrom('personalInvites').where('codeHash', '=', hashSecret(code)).execute();
  await db.deleteFrom('barredUsers').where('teamId', '=', team.id).where('userId', '=', userId).execute();
  push.send(parentIds, {
    kind: 'member_linked',
    team,
    memberIds: [memberId],
    actorId: userId,
    details: { linkedAs: kind },
  });
}
