import type { Answer } from '@attendance/core/contract';
import {
  type AnswerWindow,
  type AnswerWrite,
  type CarRole,
  closedReason,
  judgeWrite,
  relationTo,
} from '@attendance/core/rules';
import { sql } from 'kysely';
import type { TeamWrite } from '../../access/teamAccess';
import { loadTeamUsers } from '../../access/teamUsers';
import type { Db } from '../../db/db';
import { prepared } from '../../db/prepared';
import type { Instant, Row } from '../../db/tables';
import { Refusal } from '../../http/refusal';
import { notifyFamilies } from '../notices/notifyFamilies';
import { type AnswerRow, answerRows, toAnswer } from './answerViews';
import { carRoleColumn, releaseCarPlaces } from './carPlaces';

export type AnswerRequest = AnswerWrite & { opId?: string };

/** One event and one active member of its team, with all that a write to their answer depends on. */
export interface AnswerPair extends AnswerRow, AnswerWindow {
  eventId: string;
  title: string;
  startsAt: Instant;
  opIds: string[];
  carRole: CarRole | null;
}

const MOST_OP_IDS = 8;

const selectPair = prepared<{ eventId: string; memberId: string }>()((db, argument) =>
  answerRows(db)
    .select(['events.id as eventId', 'title', 'startsAt', 'deadlineAt', 'answersLocked', 'cancelled'])
    .select([sql<string[]>`coalesce(answers.op_ids, '{}')`.as('opIds'), carRoleColumn.as('carRole')])
    .where('events.id', '=', argument('eventId'))
    .where('members.id', '=', argument('memberId'))
    .where('members.active', '=', sql.lit(true)),
);

const WRITTEN = ['status', 'source', 'reason', 'version', 'opIds', 'answeredBy', 'updatedAt'] as const;

const upsertAnswer = prepared<Omit<Row<'answers'>, 'absenceId'>>()((db, argument) =>
  db
    .insertInto('answers')
    .values({
      eventId: argument('eventId'),
      memberId: argument('memberId'),
      ...Object.fromEntries(WRITTEN.map((column) => [column, argument(column)])),
    })
    .onConflict((conflict) =>
      conflict
        .columns(['eventId', 'memberId'])
        .doUpdateSet(Object.fromEntries(WRITTEN.map((column) => [column, sql.ref(`excluded.${column}`)]))),
    )
    .returning(sql<string | null>`(select name from users where id = answered_by)`.as('answeredByName')),
);

export async function loadPair(db: Db, eventId: string, memberId: string): Promise<AnswerPair | undefined> {
  return (await selectPair(db, { eventId, memberId }))[0];
}

async function store(
  write: TeamWrite,
  before: AnswerPair,
  { status, opId }: AnswerRequest,
  reason: string | null,
): Promise<Answer> {
  const { db, now, team, userId, standing, live, push } = write;
  const { eventId, memberId, title, startsAt } = before;
  const relation = relationTo(standing, memberId);
  const after = {
    ...before,
    status,
    source: status === null ? null : relation,
    reason,
    version: before.version + 1,
    opIds: opId === undefined ? [] : [opId],
    answeredBy: userId,
    updatedAt: now,
  };
  const [author] = await upsertAnswer(db, after);
  const answer = toAnswer({ ...after, ...author }, standing);
  live.changed('answer.changed', team.id, [eventId]);

  if (before.carRole !== null) await releaseCarPlaces(write);
  if (relation === 'coach' && before.status !== null && before.status !== status) {
    notifyFamilies(push, await loadTeamUsers(db, team.id), {
      kind: 'answer_changed',
      team,
      event: { id: eventId, title, startsAt },
      memberIds: [memberId],
      actorId: userId,
      details: { status: answer.status },
    });
  }
  return answer;
}

/** Gives or withdraws an explicit answer. The caller has checked that the user may act for the member. */
export async function writeAnswer(
  write: TeamWrite,
  pair: AnswerPair,
  request: AnswerRequest,
): Promise<Answer> {
  const { db, now, standing } = write;
  const { opId } = request;
  if (opId !== undefined && pair.opIds.includes(opId)) return toAnswer(pair, standing);

  const closed = closedReason(pair, now, standing.isCoach);
  if (closed) throw new Refusal(closed);

  const { status, reason, version, answeredBy, answeredByName, updatedAt } = pair;
  const verdict = judgeWrite(
    { explicitStatus: status, absent: pair.absenceId !== null, reason, version },
    request,
  );
  if (verdict.outcome === 'write') return store(write, pair, request, verdict.reason);
  if (verdict.outcome === 'conflict') {
    // Here it matters who changed it even if they withdrew.
    throw new Refusal('answer_changed', {
      current: { ...toAnswer(pair, standing), answeredBy, answeredByName, updatedAt },
    });
  }
  // Accepted, so its retry must succeed after the deadline too.
  if (opId !== undefined)
    await upsertAnswer(db, { ...pair, opIds: [...pair.opIds, opId].slice(-MOST_OP_IDS) });
  return toAnswer(pair, standing);
}
