import type { Absence } from '@attendance/core/contract';
import { dayIn, endedOnReturn } from '@attendance/core/rules';
import { t } from 'i18next';
import { deleteAbsence, updateAbsence } from '../../api/absences';
import type { ScheduledPerson } from '../../queries/myPeople';
import { serverNow } from '../../stores/clock';
import { showToast } from '../../stores/toasts';
import { askToConfirm } from '../kit/ask';
import { effectsOf } from './absenceEffects';
import { EffectsPreview } from './EffectsPreview';

/** Deletes the absence or, for "I'm back", ends it yesterday, after a look at what that releases. */
export async function endAbsence(
  person: ScheduledPerson,
  absence: Absence,
  how: 'delete' | 'back',
): Promise<boolean> {
  const { timeZone } = person.team;
  const after = how === 'back' ? endedOnReturn(absence, dayIn(serverNow(), timeZone)) : null;
  const effects = effectsOf(person, { before: absence, after }).filter(
    ({ effect }) => effect !== 'alreadyOut' && effect !== 'answerStands',
  );
  const confirmed = await askToConfirm({
    title: t(how === 'back' ? 'absences.backTitle' : 'absences.deleteTitle'),
    body: <EffectsPreview effects={effects} timeZone={timeZone} nothing={t('absences.previewNoChange')} />,
    action: t(how === 'back' ? 'absences.backAction' : 'common.delete'),
    danger: how === 'delete',
  });
  if (!confirmed) return false;
  await (after ? updateAbsence(absence.id, { to: after.to }) : deleteAbsence(absence.id));
  showToast({ text: t(how === 'back' ? 'absences.ended' : 'absences.deleted') });
  return true;
}
