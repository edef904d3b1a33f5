import type { NoticeKind } from '@attendance/core/contract';
import { type AnswerGroup, type Language, wallClock } from '@attendance/core/rules';
import type { NoticeDetails } from '../../db/tables';

export interface NoticeFacts {
  kind: NoticeKind;
  details: NoticeDetails;
  timeZone: string;
  /** Null for someone whose account is deleted. */
  memberNames: (string | null)[];
  actorName: string | null;
}

interface Parts extends NoticeDetails {
  /** Title and start, and how many further events there are. */
  event: string;
  names: string;
  actor: string;
  answer: string;
  /** A sentence each for a new meeting time and a new end, or nothing. */
  times: string;
}

const OTHER_TIMES = ['meetAt', 'endsAt'] as const;

interface Wording {
  locale: string;
  someone: string;
  timeLabels: Record<(typeof OTHER_TIMES)[number], string>;
  answers: Record<AnswerGroup, string>;
  andMore(count: number): string;
  texts: Record<NoticeKind, (parts: Parts) => string>;
}

const WORDINGS: Record<Language, Wording> = {
  en: {
    locale: 'en-GB',
    someone: 'Someone',
    timeLabels: { meetAt: 'Meet', endsAt: 'End' },
    answers: { in: 'In', unsure: 'Unsure', out: 'Out', none: 'No answer' },
    andMore: (count) => ` and ${count} later ${count === 1 ? 'event' : 'events'}`,
    texts: {
      reminder: ({ names, event }) => `Please answer for ${names}: ${event}.`,
      answer_changed: ({ actor, names, answer, event }) =>
        `${actor} changed the answer for ${names} to “${answer}”: ${event}.`,
      late_absence: ({ names, event }) => `New absence for ${names} after answers closed: ${event}.`,
      event_changed: ({ event, place, times }) =>
        place === undefined
          ? `New time: ${event}.${times}`
          : `Changed: ${event}.${times} Place: ${place || 'not set'}.`,
      event_cancelled: ({ event }) => `Cancelled: ${event}.`,
      event_restored: ({ event, place, times }) =>
        `Back on: ${event}.${times}${place ? ` Place: ${place}.` : ''}`,
      car_dissolved: ({ names, event }) => `The ride for ${names} is off: ${event}.`,
      member_linked: ({ actor, names, linkedAs }) =>
        linkedAs === 'self'
          ? `${names} now has their own account.`
          : `${actor} is now also a parent of ${names}.`,
    },
  },
  de: {
    locale: 'de-DE',
    someone: 'Jemand',
    timeLabels: { meetAt: 'Treffen', endsAt: 'Ende' },
    answers: { in: 'Zusage', unsure: 'Unsicher', out: 'Absage', none: 'Keine Antwort' },
    andMore: (count) => (count === 1 ? ' und 1 weiterer Termin' : ` und ${count} weitere Termine`),
    texts: {
      reminder: ({ names, event }) => `Bitte antworte für ${names}: ${event}.`,
      answer_changed: ({ actor, names, answer, event }) =>
        `${actor} hat die Antwort für ${names} auf „${answer}“ geändert: ${event}.`,
      late_absence: ({ names, event }) => `Neue Abwesenheit von ${names} nach Antwortschluss: ${event}.`,
      event_changed: ({ event, place, times }) =>
        place === undefined
          ? `Neue Zeit: ${event}.${times}`
          : `Geändert: ${event}.${times} Ort: ${place || 'offen'}.`,
      event_cancelled: ({ event }) => `Abgesagt: ${event}.`,
      event_restored: ({ event, place, times }) =>
        `Findet doch statt: ${event}.${times}${place ? ` Ort: ${place}.` : ''}`,
      car_dissolved: ({ names, event }) => `Die Mitfahrt für ${names} fällt aus: ${event}.`,
      member_linked: ({ actor, names, linkedAs }) =>
        linkedAs === 'self'
          ? `${names} hat jetzt ein eigenes Konto.`
          : `${actor} ist jetzt auch als Elternteil von ${names} eingetragen.`,
    },
  },
};

// Making a format costs far more than using one.
const formats = new Map<string, { start: Intl.DateTimeFormat; list: Intl.ListFormat }>();

function formatsFor(locale: string, timeZone: string): { start: Intl.DateTimeFormat; list: Intl.ListFormat } {
  const key = `${locale} ${timeZone}`;
  const made = formats.get(key) ?? {
    start: new Intl.DateTimeFormat(locale, {
      timeZone,
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      hour: '2-digit',
      minute: '2-digit',
    }),
    list: new Intl.ListFormat(locale),
  };
  formats.set(key, made);
  return made;
}

export function wordNotice(
  { kind, details, timeZone, memberNames, actorName }: NoticeFacts,
  language: Language,
): string {
  const { locale, someone, timeLabels, answers, andMore, texts } = WORDINGS[language];
  const { start, list } = formatsFor(locale, timeZone);
  const { eventTitle = '', startsAt, eventCount = 1, status } = details;
  const when = startsAt === undefined ? '' : start.format(new Date(startsAt));
  const times = OTHER_TIMES.map((field) => {
    const instant = details[field];
    if (instant === undefined || startsAt === undefined) return '';
    const { day, time } = wallClock(instant, timeZone);
    return ` ${timeLabels[field]}: ${day === wallClock(startsAt, timeZone).day ? time : start.format(new Date(instant))}.`;
  });
  return texts[kind]({
    ...details,
    times: times.join(''),
    event: `${eventTitle} (${when})${eventCount > 1 ? andMore(eventCount - 1) : ''}`,
    names: list.format(memberNames.map((name) => name ?? someone)),
    actor: actorName ?? someone,
    answer: answers[status ?? 'none'],
  });
}
