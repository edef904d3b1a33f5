import type { Answer, EventDetail, TeamEvent } from '@attendance/core/contract';
import { type AnswerCounts, countAnswers, type TeamStanding } from '@attendance/core/rules';
import { sql } from 'kysely';
import type { TeamAccess } from '../../access/teamAccess';
import type { Db } from '../../db/db';
import { prepared } from '../../db/prepared';
import type { Row } from '../../db/tables';
import { found } from '../../http/refusal';
import { type AnswerRow, answerRows, counts, toAnswer } from '../answers/answerViews';
import { byName } from '../members/byName';

export type EventRow = Row<'events'> & { cars: TeamEvent['cars'] | null };

interface StoredDetail {
  event: EventRow & { openDuties: EventDetail['openDuties'] | null };
  rows: AnswerRow[];
}

export const carsColumn = sql<EventRow['cars']>`(
  select json_agg(json_build_object(
    'driverMemberId', driver_member_id,
    'seats', seats,
    'riders', (select count(*) from rides where carpool_id = carpools.id)) order by seq)
  from carpools where event_id = events.id)`.as('cars');

export function toEvent(row: EventRow, answerCounts: AnswerCounts, answers: Answer[]): TeamEvent {
  const { autoRemindedAt: auto, manualRemindedAt: manual } = row;
  return {
    id: row.id,
    teamId: row.teamId,
    seriesId: row.seriesId,
    type: row.type,
    title: row.title,
    startsAt: row.startsAt,
    endsAt: row.endsAt,
    meetAt: row.meetAt,
    place: row.place,
    opponent: row.opponent,
    homeAway: row.homeAway,
    deadlineAt: row.deadlineAt,
    answersLocked: row.answersLocked,
    cancelled: row.cancelled,
    reminderSentAt: (auto ?? '') > (manual ?? '') ? auto : manual,
    counts: answerCounts,
    answers,
    cars: row.cars ?? [],
  };
}

export function answersByName(rows: AnswerRow[], viewer: TeamStanding): Answer[] {
  return rows
    .sort((a, b) => byName({ id: a.memberId, name: a.memberName }, { id: b.memberId, name: b.memberName }))
    .map((row) => toAnswer(row, viewer));
}

const selectEvent = prepared<{ eventId: string }>()((db, argument) =>
  db
    .selectFrom('events')
    .selectAll()
    .select(carsColumn)
    .select(
      sql<EventDetail['openDuties'] | null>`(
        select json_agg(json_build_object('id', id, 'title', title) order by seq)
        from duties where event_id = events.id and assignee_member_id is null and not done)`.as('openDuties'),
    )
    .where('id', '=', argument('eventId')),
);

const selectAnswers = prepared<{ eventId: string }>()((db, argument) =>
  answerRows(db)
    .where('events.id', '=', argument('eventId'))
    .where(sql<boolean>`(members.active or answers.event_id is not null)`),
);

export async function loadEventDetail(db: Db, eventId: string): Promise<StoredDetail> {
  const [[event], rows] = await Promise.all([selectEvent(db, { eventId }), selectAnswers(db, { eventId })]);
  return { event: found(event), rows };
}

export function toEventDetail({ now, standing }: TeamAccess, { event, rows }: StoredDetail): EventDetail {
  const answers = answersByName(
    rows.filter((row) => counts(row, event, now)),
    standing,
  );
  return { ...toEvent(event, countAnswers(answers), answers), openDuties: event.openDuties ?? [] };
}

export async function viewEvent(access: TeamAccess, eventId: string): Promise<EventDetail> {
  return toEventDetail(access, await loadEventDetail(access.db, eventId));
}
