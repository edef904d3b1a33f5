import type { TeamEvent } from '@attendance/core/contract';
import { ANSWER_GROUPS, groupOf, wallClock } from '@attendance/core/rules';
import { t } from 'i18next';
import type { DateTexts } from '../../i18n/dateTexts';
import { nameOf } from '../../offline/queueAnswer';

/** The answers as a message for a chat: names by status, and never a reason. */
export function answersText(event: TeamEvent, timeZone: string, dates: DateTexts): string {
  const start = wallClock(event.startsAt, timeZone);
  const heading = [
    event.opponent ? `${event.title} ${t('schedule.against', { opponent: event.opponent })}` : event.title,
    `${dates.day(start.day)} ${start.time}`,
    event.place,
    event.cancelled && t('answers.closed.event_cancelled'),
  ];
  const groups = ANSWER_GROUPS.filter((group) => event.counts[group] > 0).map((group) => [
    `${t(`answers.group.${group}`)} (${event.counts[group]})`,
    ...event.answers.filter((answer) => groupOf(answer) === group).map((answer) => `- ${nameOf(answer)}`),
  ]);
  return [heading.filter(Boolean), ...groups].map((lines) => lines.join('\n')).join('\n\n');
}
