import type {
  Absence,
  AbsenceInput,
  Answer,
  AnswerInput,
  EventDetail,
  EventInput,
  List,
  Notice,
} from '@attendance/core/contract';
import { type AnswerStatus, instantAt, MINUTE_MS, toInstant, toMillis } from '@attendance/core/rules';
import type { Client } from './client';

/** `2027-05-11 17:00` on Berlin's clocks. */
export function berlin(wallTime: string): string {
  return instantAt(wallTime.slice(0, 10), wallTime.slice(11), 'Europe/Berlin');
}

/** A training of 90 minutes, by default on Tuesday 11 May 2027 at 17:00 in Berlin. */
export function makeEvent(
  coach: Client,
  team: { id: string },
  input: Partial<EventInput> = {},
): Promise<EventDetail> {
  const { startsAt = berlin('2027-05-11 17:00') } = input;
  const endsAt = toInstant(toMillis(startsAt) + 90 * MINUTE_MS);
  return coach.post(`/teams/${team.id}/events`, {
    type: 'training',
    title: 'Training',
    startsAt,
    endsAt,
    ...input,
  });
}

export function makeAbsence(
  person: Client,
  team: { id: string },
  input: Omit<AbsenceInput, 'kind'> & Partial<AbsenceInput>,
): Promise<Absence> {
  return person.post(`/teams/${team.id}/absences`, { kind: 'holiday', ...input });
}

export function answerPath(event: { id: string }, memberId: string): string {
  return `/events/${event.id}/answers/${memberId}`;
}

export function answer(
  person: Client,
  event: { id: string },
  memberId: string,
  status: AnswerStatus,
  rest: Partial<AnswerInput> = {},
): Promise<Answer> {
  return person.put(answerPath(event, memberId), { status, ...rest });
}

/** The member's answer as this person sees it in the event's detail. */
export async function answerSeenBy(
  person: Client,
  event: { id: string },
  memberId: string,
): Promise<Answer | undefined> {
  const { answers } = await person.get<EventDetail>(`/events/${event.id}`);
  return answers.find((each) => each.memberId === memberId);
}

export async function noticesOf(person: Client): Promise<Notice[]> {
  return (await person.get<List<Notice>>('/me/notices')).items;
}
