import {
  type Absence,
  absenceInput,
  type AbsenceInput,
  type Checked,
  checkInput,
} from '@attendance/core/contract';
import { type AbsenceKind, type AbsencePeriod, type Day } from '@attendance/core/rules';
import { t } from 'i18next';
import { createAbsence } from '../../api/absences';
import type { WithOpId } from '../../api/opIds';
import { describeFailure } from '../../i18n/failures';
import type { TeamPerson } from '../../queries/myPeople';

export interface AbsenceValues {
  memberIds: string[];
  kind: AbsenceKind;
  from: Day;
  to: Day;
  openEnded: boolean;
  byWeekday: boolean;
  weekdays: number[];
  note: string;
  replaceAnswers: boolean;
}

/** A new absence starts as "ill today", the one that is entered in a hurry. */
export function startingValues(absence: Absence | null, memberIds: string[], today: Day): AbsenceValues {
  return {
    memberIds,
    kind: absence?.kind ?? 'illness',
    from: absence?.from ?? today,
    to: absence?.to ?? (absence && absence.from > today ? absence.from : today),
    openEnded: absence?.to === null,
    byWeekday: Boolean(absence?.weekdays),
    weekdays: absence?.weekdays ?? [],
    note: absence?.note ?? '',
    replaceAnswers: false,
  };
}

export function periodOf(values: AbsenceValues): AbsencePeriod {
  return {
    from: values.from,
    to: values.openEnded ? null : values.to,
    weekdays: values.byWeekday ? values.weekdays : null,
  };
}

/** The request for the first person; the others differ only in `memberId`. */
export function checkAbsence(values: AbsenceValues): Checked<AbsenceInput> {
  const {
    memberIds: [memberId],
    kind,
    note,
    replaceAnswers,
  } = values;
  if (!memberId) return { faults: { memberIds: 'nobody_chosen' } };
  return checkInput(absenceInput, { ...periodOf(values), memberId, kind, note, replaceAnswers });
}

export interface FamilyOutcome {
  unsavedIds: string[];
  /** Who was saved, and for each of the others why not. */
  report: string;
}

/** One absence for each person. A refusal for one does not hold back the others. */
export async function addForEach(
  people: TeamPerson[],
  { replaceAnswers, ...absence }: AbsenceInput,
  withOpId: WithOpId,
): Promise<FamilyOutcome> {
  const saved: string[] = [];
  const unsavedIds: string[] = [];
  const refusals: string[] = [];
  for (const { team, member } of people) {
    try {
      // Outside the `opId`: a second try is the same absence, however it answers "Set these to Out too?".
      await createAbsence(team.id, { ...withOpId({ ...absence, memberId: member.id }), replaceAnswers });
      saved.push(member.name);
    } catch (error) {
      unsavedIds.push(member.id);
      refusals.push(t('absences.notSavedFor', { name: member.name, why: describeFailure(error) }));
    }
  }
  const good = saved.length > 0 ? [t('absences.savedFor', { names: saved.join(', ') })] : [];
  return { unsavedIds, report: [...good, ...refusals].join(' ') };
}
