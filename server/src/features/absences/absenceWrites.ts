import {
  type Absence,
  type AbsenceInput,
  type AbsencePatch,
  absencePeriodFaults,
  fault,
} from '@attendance/core/contract';
import { LIMITS } from '@attendance/core/rules';
import { sql } from 'kysely';
import type { TeamWrite } from '../../access/teamAccess';
import type { Db } from '../../db/db';
import { newRowId } from '../../db/newRowId';
import { prepared } from '../../db/prepared';
import type { Row } from '../../db/tables';
import { found, invalidInput, refuseFaults } from '../../http/refusal';
import { findAbsence, type StoredAbsence } from './absenceViews';
import { applyAbsenceChange } from './consequences';

export interface Absentee {
  absenceCount: number;
}

const selectAbsentee = prepared<{ teamId: string; memberId: string }>()((db, argument) =>
  db
    .selectFrom('members')
    .select(sql<number>`(select count(*)::int from absences where member_id = members.id)`.as('absenceCount'))
    .where('id', '=', argument('memberId'))
    .where('teamId', '=', argument('teamId'))
    .where('active', '=', true),
);

/** Undefined unless this is an active member of the team. */
export async function loadAbsentee(db: Db, teamId: string, memberId: string): Promise<Absentee | undefined> {
  return (await selectAbsentee(db, { teamId, memberId }))[0];
}

function refuseOneTooMany({ absenceCount }: Absentee): void {
  if (absenceCount >= LIMITS.absencesPerMember) {
    throw invalidInput({ memberId: fault('too_many_absences', LIMITS.absencesPerMember) });
  }
}

function toRow({ from, to, ...absence }: StoredAbsence): Row<'absences'> {
  return { ...absence, fromDay: from, toDay: to };
}

export async function addAbsence(
  write: TeamWrite,
  absentee: Absentee,
  { opId, replaceAnswers, ...input }: AbsenceInput,
): Promise<Absence> {
  const { id, repeated } = await newRowId(write, { table: 'absences', ownerId: input.memberId, opId });
  // The second try may answer "Set these to Out too?" differently.
  if (repeated) return editAbsence(write, found(await findAbsence(write.db, id)), { replaceAnswers });
  refuseOneTooMany(absentee);
  const absence = { id, teamId: write.team.id, note: null, weekdays: null, ...input };
  await write.db.insertInto('absences').values(toRow(absence)).execute();
  await applyAbsenceChange(write, {
    memberId: absence.memberId,
    before: null,
    after: absence,
    replaceAnswers,
  });
  return absence;
}

export async function editAbsence(
  write: TeamWrite,
  before: StoredAbsence,
  { replaceAnswers, ...patch }: AbsencePatch,
): Promise<Absence> {
  const { db, team } = write;
  const after = { ...before, ...patch };
  refuseFaults(absencePeriodFaults(after));
  const reassigned = after.memberId !== before.memberId;
  if (reassigned) refuseOneTooMany(found(await loadAbsentee(db, team.id, after.memberId)));

  await db.updateTable('absences').set(toRow(after)).where('id', '=', before.id).execute();
  if (reassigned) await applyAbsenceChange(write, { memberId: before.memberId, before, after: null });
  await applyAbsenceChange(write, {
    memberId: after.memberId,
    before: reassigned ? null : before,
    after,
    replaceAnswers,
  });
  return after;
}

export async function deleteAbsence(write: TeamWrite, before: StoredAbsence): Promise<void> {
  await write.db.deleteFrom('absences').where('id', '=', before.id).execute();
  await applyAbsenceChange(write, { memberId: before.memberId, before, after: null });
}
