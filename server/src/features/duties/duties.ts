import type { Duty, DutyInput, DutyPatch } from '@attendance/core/contract';
import { mayActFor } from '@attendance/core/rules';
import type { TeamAccess, TeamWrite } from '../../access/teamAccess';
import type { Db } from '../../db/db';
import { newRowId } from '../../db/newRowId';
import type { Row } from '../../db/tables';
import { found, Refusal } from '../../http/refusal';
import { standingOf } from '../answers/standing';
import { loadMember } from '../members/memberViews';

/** In the order in which they were added. */
export async function loadDuties(db: Db, eventId: string): Promise<Duty[]> {
  const rows = await db
    .selectFrom('duties')
    .leftJoin('answers', (join) =>
      join.onRef('answers.eventId', '=', 'duties.eventId').onRef('memberId', '=', 'assigneeMemberId'),
    )
    .select(['id', 'title', 'assigneeMemberId', 'done', 'status', 'source', 'absenceId'])
    .where('duties.eventId', '=', eventId)
    .orderBy('seq')
    .execute();
  return rows.map(({ id, title, assigneeMemberId, done, ...answer }) => {
    return { id, eventId, title, assigneeMemberId, assigneeIsOut: standingOf(answer).status === 'out', done };
  });
}

export function findDuty(db: Db, id: string): Promise<Row<'duties'> | undefined> {
  return db.selectFrom('duties').selectAll().where('id', '=', id).executeTakeFirst();
}

async function refuseOutsider({ db, team }: TeamWrite, memberId: string | null | undefined): Promise<void> {
  if (memberId && (await loadMember(db, memberId))?.teamId !== team.id) throw new Refusal('not_found');
}

async function announce({ db, live, team }: TeamWrite, eventId: string, dutyId: string): Promise<Duty> {
  live.changed('event.changed', team.id, [eventId]);
  return found((await loadDuties(db, eventId)).find(({ id }) => id === dutyId));
}

export async function addDuty(
  write: TeamWrite,
  eventId: string,
  { opId, ...input }: DutyInput,
): Promise<Duty> {
  await refuseOutsider(write, input.assigneeMemberId);
  const { id, repeated } = await newRowId(write, { table: 'duties', ownerId: eventId, opId });
  if (!repeated)
    await write.db
      .insertInto('duties')
      .values({ ...input, id, eventId, teamId: write.team.id })
      .execute();
  return announce(write, eventId, id);
}

/** Members take a duty for their own people, and release or finish what those hold. Coaches do anything. */
export function mayChangeDuty({ standing }: TeamAccess, duty: Row<'duties'>, patch: DutyPatch): boolean {
  if (standing.isCoach) return true;
  const concerned = patch.assigneeMemberId ?? duty.assigneeMemberId;
  if (patch.title !== undefined) return false;
  // Releasing an open duty changes nothing, and is what a repeated request does.
  return concerned === null ? patch.done === undefined : mayActFor(standing, concerned);
}

export async function changeDuty(write: TeamWrite, duty: Row<'duties'>, patch: DutyPatch): Promise<Duty> {
  const holder = duty.assigneeMemberId;
  if (holder !== null && !mayActFor(write.standing, holder)) throw new Refusal('duty_taken');
  await refuseOutsider(write, patch.assigneeMemberId);
  await write.db
    .updateTable('duties')
    .set({ title: duty.title, ...patch })
    .where('id', '=', duty.id)
    .execute();
  return announce(write, duty.eventId, duty.id);
}

export async function deleteDuty({ db, live, team }: TeamWrite, duty: Row<'duties'>): Promise<void> {
  await db.deleteFrom('duties').where('id', '=', duty.id).execute();
  live.changed('event.changed', team.id, [duty.eventId]);
}
