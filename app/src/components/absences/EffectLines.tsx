import type { ScheduledEvent } from '@attendance/core/contract';
import { wallClock } from '@attendance/core/rules';
import { t } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useDateTexts } from '../../hooks/useDateTexts';
import type { DateTexts } from '../../i18n/dateTexts';
import { ActionButton } from '../kit/ActionButton';
import { Column } from '../kit/Layout';
import { Words } from '../kit/Words';
import type { Effect } from './absenceEffects';

const FIRST_LINES = 4;
const MORE_LINES = 30;

export function eventText(event: ScheduledEvent, timeZone: string, dates: DateTexts): string {
  const { day, time } = wallClock(event.startsAt, timeZone);
  return `${dates.day(day)} ${time} · ${event.title}`;
}

function remarks({ event, effect, replaceable }: Effect, withLimits: boolean): string[] {
  const said = event.explicit && effect !== 'becomesOut' && t(`answers.group.${event.explicit.status}`);
  const fixed = withLimits && effect === 'answerStands' && !replaceable && t('absences.onlyCoach');
  return [said, fixed, event.cancelled && t('answers.closed.event_cancelled')].flatMap(
    (remark) => remark || [],
  );
}

interface EffectLinesProps {
  effects: Effect[];
  timeZone: string;
  /** Says which answers the user can no longer change. */
  withLimits?: boolean;
}

/** Events, one a line. An open-ended absence can cover hundreds, so they come a few at a time. */
export function EffectLines({ effects, timeZone, withLimits = false }: EffectLinesProps): ReactNode {
  const dates = useDateTexts();
  const [shown, setShown] = useState(FIRST_LINES);
  const count = Math.min(effects.length - shown, MORE_LINES);
  return (
    <Column gap={2}>
      {effects.slice(0, shown).map((effect) => (
        <Words key={effect.event.id} look="detail" ink="muted">
          {[eventText(effect.event, timeZone, dates), ...remarks(effect, withLimits)].join(' · ')}
        </Words>
      ))}
      {count > 0 && (
        <ActionButton
          kind="link"
          label={t('absences.more', { count })}
          onPress={() => setShown(shown + count)}
        />
      )}
    </Column>
  );
}
