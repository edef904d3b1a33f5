import type { Answer } from '@attendance/core/contract';
import {
  type AnswerStatus,
  explicitPart,
  givesUpPlace,
  hasStarted,
  standingAnswer,
} from '@attendance/core/rules';
import { t } from 'i18next';
import { type AnswerSpot, nameOf, queueAnswer } from '../../offline/queueAnswer';
import { hapticTick } from '../../platform/haptics';
import { serverNow } from '../../stores/clock';
import { openSheet } from '../../stores/sheets';
import { showToast, type Toast } from '../../stores/toasts';
import { askToConfirm } from '../kit/ask';
import { ReasonForm } from './ReasonForm';

/** The riders who would lose their seats if this member's explicit answer became `status`. */
function strandedRiders({ event, answer }: AnswerSpot, status: AnswerStatus | null): number {
  const next = standingAnswer(status && { status, source: 'self' }, answer.absence !== null);
  const car = event.cars.find(({ driverMemberId }) => driverMemberId === answer.memberId);
  const dissolves =
    answer.status === 'in' && givesUpPlace('driver', next.status) && !hasStarted(event, serverNow());
  return car && dissolves ? car.riders : 0;
}

const namesOf = (spots: AnswerSpot[]): string => spots.map((spot) => nameOf(spot.answer)).join(', ');

const explicitStatus = (answer: Answer): AnswerStatus | null => explicitPart(answer)?.status ?? null;

export function openReasonSheet(spots: AnswerSpot[], status: AnswerStatus, reason = ''): void {
  openSheet(t('answers.reasonTitle', { name: namesOf(spots) }), (close) => (
    <ReasonForm
      status={status}
      reason={reason}
      onSave={(saved) => {
        spots.forEach((spot) => queueAnswer(spot, status, saved));
        close();
      }}
    />
  ));
}

function commit(spots: AnswerSpot[], status: AnswerStatus | null, reason: string | null): void {
  spots.forEach((spot) => queueAnswer(spot, status, reason));
  hapticTick();

  const name = namesOf(spots);
  const undo = (): void =>
    spots.forEach((spot) => queueAnswer(spot, explicitStatus(spot.answer), spot.answer.reason));
  const actions: Toast['actions'] = [{ label: t('answers.undo'), onPress: undo }];
  if (status && !reason)
    actions.push({ label: t('answers.addReason'), onPress: () => openReasonSheet(spots, status) });
  const text = status
    ? t('answers.tapped', { name, status: t(`answers.group.${status}`) })
    : t('answers.withdrawn', { name });
  showToast({ text, actions });
}

/** One tap, for one person or several. It asks first only when a driver would leave riders behind. */
export function giveAnswer(
  spots: AnswerSpot[],
  status: AnswerStatus | null,
  reason: string | null = null,
): void {
  const driver = spots.find((spot) => strandedRiders(spot, status) > 0);
  if (!driver) return commit(spots, status, reason);
  void askToConfirm({
    title: t('answers.driverTitle'),
    body: t('answers.driverText', { name: nameOf(driver.answer), count: strandedRiders(driver, status) }),
    action: t('answers.driverAction'),
    danger: true,
  }).then((confirmed) => confirmed && commit(spots, status, reason));
}

/** A second tap on the same button changes nothing, so a double tap keeps the reason and the Undo. */
export function tapStatus(spots: AnswerSpot[], status: AnswerStatus): void {
  const changing = spots.filter((spot) => explicitStatus(spot.answer) !== status);
  if (changing.length > 0) giveAnswer(changing, status);
}
