import type { Answer, Team, TeamEvent } from '@attendance/core/contract';
import { type AnswerStatus, dayIn, relationTo } from '@attendance/core/rules';
import { t } from 'i18next';
import { newOpId } from '../api/opIds';
import { showToast } from '../stores/toasts';
import { useAnswerQueue } from './userQueue';

/** An answer as the user sees it, with its event and team. */
export interface AnswerSpot {
  team: Team;
  event: TeamEvent;
  answer: Answer;
}

export const nameOf = (answer: Answer): string => answer.memberName ?? t('common.formerMember');

/** Shows the answer at once, and queues it for the server. A null status withdraws. */
export function queueAnswer(
  { team, event, answer }: AnswerSpot,
  status: AnswerStatus | null,
  reason: string | null,
): void {
  const source = relationTo(team, answer.memberId);
  if (!source) return;
  useAnswerQueue
    .getState()
    .queue?.add({
      opId: newOpId(),
      teamId: team.id,
      eventId: event.id,
      memberId: answer.memberId,
      status,
      reason,
      source,
      baseVersion: answer.version,
      about: {
        memberName: nameOf(answer),
        eventTitle: event.title,
        day: dayIn(event.startsAt, team.timeZone),
      },
    })
    .catch(() => showToast({ text: t('answers.deviceFull'), failed: true }));
}

export function dismissRefusal(opId: string): void {
  useAnswerQueue
    .getState()
    .queue?.dismiss(opId)
    .catch(() => showToast({ text: t('answers.deviceFull'), failed: true }));
}
