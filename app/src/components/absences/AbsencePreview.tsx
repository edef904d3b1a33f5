import type { Absence } from '@attendance/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScheduledPerson, type TeamPerson, useSchedules } from '../../queries/myPeople';
import { Column } from '../kit/Layout';
import { Panel } from '../kit/Panel';
import { Words } from '../kit/Words';
import { type Effect, effectsOf } from './absenceEffects';
import { type AbsenceValues, checkAbsence, periodOf } from './absenceForm';
import { EffectsPreview } from './EffectsPreview';
import { personLabel } from './WhoField';

export interface PersonPreview {
  person: ScheduledPerson;
  effects: Effect[];
  /** The In and Unsure answers that would stand, as they would be once set to Out. */
  replaced: Effect[];
}

export interface Preview {
  people: PersonPreview[];
  /** `loading` also while `people` come from the device's copy. */
  state: 'ready' | 'loading' | 'unavailable' | 'incomplete';
}

export function useAbsencePreview(
  chosen: TeamPerson[],
  before: Absence | null,
  values: AbsenceValues,
): Preview {
  const schedules = useSchedules(chosen);
  if (checkAbsence({ ...values, note: '' }).faults) return { people: [], state: 'incomplete' };
  if (!schedules.data) return { people: [], state: schedules.error ? 'unavailable' : 'loading' };

  const change = { before, after: periodOf(values) };
  const people = schedules.data.map((person) => {
    const effects = effectsOf(person, change);
    const replaceable = effects.filter((effect) => effect.replaceable).map(({ event }) => event);
    return { person, effects, replaced: effectsOf(person, { ...change, replaceAnswers: true }, replaceable) };
  });
  return { people, state: schedules.checked ? 'ready' : 'loading' };
}

export function AbsencePreview({ preview: { people, state } }: { preview: Preview }): ReactNode {
  const { t } = useTranslation();
  if (state === 'incomplete') return null;
  const everyone = people.map(({ person }) => person);
  return (
    <Panel aria-live="polite">
      <Words role="heading" look="heading">
        {t('absences.previewTitle')}
      </Words>
      {people.length === 0 && (
        <Words look="detail" ink="muted">
          {t(state === 'loading' ? 'absences.previewLoading' : 'absences.previewOffline')}
        </Words>
      )}
      {people.map(({ person, effects }) => (
        <Column key={person.member.id} gap={6}>
          {people.length > 1 && <Words look="label">{personLabel(person, everyone)}</Words>}
          <EffectsPreview
            effects={effects}
            timeZone={person.team.timeZone}
            nothing={t('absences.previewNothing')}
          />
        </Column>
      ))}
    </Panel>
  );
}
