import { randomUUID } from 'node:crypto';
import type { FieldFaults, JoinInput, PersonInput } from '@attendance/core/contract';
import { dayIn, isAdultOn } from '@attendance/core/rules';
import { insertRows } from '../../db/bulk';
import { isAnyOf } from '../../db/expressions';
import type { Row } from '../../db/tables';
import { invalidInput, Refusal, refuseFaults } from '../../http/refusal';
import { refuseOverfullTeam } from '../members/memberWrites';
import { type JoinWrite, linkGuardian } from './joiner';

type KnownMember = Row<'members'>;

function identity({ name, birthday }: Pick<KnownMember, 'name' | 'birthday'>): string {
  return `${birthday} ${name?.toLowerCase()}`;
}

/** The user's own rows and their children's, former ones included. Active ones come first. */
function loadKnownMembers({ db, team, userId }: JoinWrite): Promise<KnownMember[]> {
  const childIds = db.selectFrom('guardianLinks').select('memberId').where('parentUserId', '=', userId);
  return db
    .selectFrom('members')
    .selectAll()
    .where('teamId', '=', team.id)
    .where((eb) => eb.or([eb('userId', '=', userId), eb('id', 'in', childIds)]))
    .orderBy('active', 'desc')
    .orderBy('joinedAt', 'desc')
    .execute();
}

export async function refuseBarredUser({ db, team, userId }: JoinWrite): Promise<void> {
  const bar = await db
    .selectFrom('barredUsers')
    .select('userId')
    .where('teamId', '=', team.id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (bar) throw barredRefusal();
}

function barredRefusal(): Refusal {
  return new Refusal('not_allowed', {
    message: 'Someone who was removed from the team needs a new link from a coach.',
  });
}

function childFaults(
  { now, team }: JoinWrite,
  children: PersonInput[],
  isActive: (child: PersonInput) => boolean,
): FieldFaults {
  const today = dayIn(now, team.timeZone);
  const faults: FieldFaults = {};
  children.forEach((child, index) => {
    if (child.birthday > today) faults[`children.${index}.birthday`] = 'in_the_future';
    if (isAdultOn(child.birthday, today) && !isActive(child))
      faults[`children.${index}.birthday`] = 'not_a_child';
  });
  return faults;
}

/** Member id and history come back. A former role and other parents' links do not. */
async function readmit({ db, now, userId }: JoinWrite, memberIds: string[]): Promise<void> {
  await db
    .updateTable('members')
    .set({ active: true, role: 'player', joinedAt: now })
    .where(isAnyOf('id', memberIds))
    .execute();
  await db
    .deleteFrom('guardianLinks')
    .where(isAnyOf('memberId', memberIds))
    .where('parentUserId', '!=', userId)
    .execute();
}

/** Adds whoever is not in the team yet, and returns the ids of those who came back. */
export async function useTeamLink(write: JoinWrite, { myself, children = [] }: JoinInput): Promise<string[]> {
  const { db, now, team, userId, profile } = write;
  if (!myself && children.length === 0) throw invalidInput({ myself: 'nobody_chosen' });

  const known = await loadKnownMembers(write);
  const knownSelf = known.find((member) => member.userId === userId);
  const knownChild = (child: PersonInput): KnownMember | undefined =>
    known.find((member) => member.userId !== userId && identity(member) === identity(child));
  refuseFaults(childFaults(write, children, (child) => knownChild(child)?.active === true));

  const returning = [myself ? knownSelf : undefined, ...children.map(knownChild)].flatMap((member) =>
    member?.active === false ? member : [],
  );
  if (returning.some((member) => member.barred)) throw barredRefusal();
  const returningIds = returning.map((member) => member.id);
  if (returningIds.length > 0) await readmit(write, returningIds);

  const joining = { teamId: team.id, joinedAt: now };
  if (myself && !knownSelf)
    await db
      .insertInto('members')
      .values({ ...profile, ...joining, id: randomUUID(), userId })
      .execute();
  const newChildren = children
    .filter(
      (child, index) =>
        !knownChild(child) && children.findIndex((other) => identity(other) === identity(child)) === index,
    )
    .map((child) => ({ ...child, ...joining, id: randomUUID() }));
  await insertRows(db, 'members', newChildren);
  await linkGuardian(
    write,
    newChildren.map((child) => child.id),
  );
  await refuseOverfullTeam(db, team.id, myself ? 'myself' : 'children');
  return returningIds;
}
