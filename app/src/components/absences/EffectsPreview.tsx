import { ABSENCE_EFFECTS, type AbsenceEffect } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateTexts } from '../../hooks/useDateTexts';
import type { Tone } from '../../theme/palettes';
import { ABSENCE_ICON, GROUP_ICONS } from '../answers/statusLook';
import type { GlyphName } from '../kit/Glyph';
import { InfoLine } from '../kit/InfoLine';
import { Column } from '../kit/Layout';
import { Words } from '../kit/Words';
import type { Effect } from './absenceEffects';
import { EffectLines, eventText } from './EffectLines';

const LOOKS: Record<AbsenceEffect, { icon: GlyphName; ink: Tone }> = {
  becomesOut: { icon: ABSENCE_ICON, ink: 'out' },
  answerStands: { icon: 'alert-circle-outline', ink: 'unsure' },
  alreadyOut: { icon: GROUP_ICONS.out, ink: 'none' },
  backToUnanswered: { icon: 'undo', ink: 'accent' },
  staysOutByOtherAbsence: { icon: ABSENCE_ICON, ink: 'out' },
  keepsOwnAnswer: { icon: 'comment-text-outline', ink: 'none' },
};

/** The seats and cars that would be given up. */
function CarWarnings({ effects, timeZone }: { effects: Effect[]; timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateTexts();
  return effects.map(
    ({ event, givesUp }) =>
      givesUp && (
        <InfoLine
          key={event.id}
          icon="car"
          ink="unsure"
          text={`${eventText(event, timeZone, dates)}: ${t(`absences.givesUp.${givesUp}`)}`}
        />
      ),
  );
}

interface EffectsPreviewProps {
  effects: Effect[];
  timeZone: string;
  /** Shown when no event is touched. */
  nothing: string;
}

/** One person's events, grouped by what happens to their answer. */
export function EffectsPreview({ effects, timeZone, nothing }: EffectsPreviewProps): ReactNode {
  const { t } = useTranslation();
  if (effects.length === 0) {
    return (
      <Words look="detail" ink="muted">
        {nothing}
      </Words>
    );
  }
  return (
    <Column gap={10}>
      {ABSENCE_EFFECTS.map((kind) => {
        const group = effects.filter(({ effect }) => effect === kind);
        if (group.length === 0) return null;
        return (
          <Column key={kind} gap={4}>
            <InfoLine {...LOOKS[kind]} text={t(`absences.effects.${kind}`, { count: group.length })} />
            <EffectLines withLimits effects={group} timeZone={timeZone} />
          </Column>
        );
      })}
      <CarWarnings effects={effects} timeZone={timeZone} />
    </Column>
  );
}
