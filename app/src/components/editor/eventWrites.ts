import type { EventDetail, EventPatch, EventScope, SeriesInput } from '@attendance/core/contract';
import { explicitPart, hasStarted } from '@attendance/core/rules';
import { t } from 'i18next';
import { createSeries, deleteEvent, updateEvent } from '../../api/events';
import { serverNow } from '../../stores/clock';
import { showToast, type Toast } from '../../stores/toasts';
import { askToChoose } from '../kit/ask';
import { closesAtOnce } from './draftDeadline';

/** "This and following" never reaches an event that has started, so it is not offered from one. */
function hasFollowing(event: EventDetail): boolean {
  return event.seriesId !== null && !hasStarted(event, serverNow());
}

interface ScopeQuestion {
  title: string;
  body: string;
  /** The one button, where there is no series to choose from. */
  action: string;
  danger?: boolean;
}

function askForScope(
  inSeries: boolean,
  { action, danger, ...question }: ScopeQuestion,
): Promise<EventScope | null> {
  const alone = {
    value: 'this',
    label: inSeries ? t('editor.this') : action,
    kind: danger ? 'danger' : 'filled',
  } as const;
  const following = {
    value: 'following',
    label: t('editor.following'),
    kind: danger ? 'dangerOutline' : 'outline',
  } as const;
  return askToChoose<EventScope>({
    ...question,
    backLabel: t('editor.goBack'),
    options: inSeries ? [alone, following] : [alone],
  });
}

/** An event at short notice loses its deadline, or nobody could answer it. */
export async function saveSeries(teamId: string, input: SeriesInput): Promise<Toast> {
  const { events } = await createSeries(teamId, input);
  const closed = events.filter((event) => closesAtOnce(event, serverNow()));
  // The series exists by now, so a failure here must not invite a second save.
  return Promise.all(closed.map(({ id }) => updateEvent(id, { deadlineAt: null }))).then(
    () => ({ text: t('editor.created', { count: events.length }) }),
    () => ({ text: t('editor.deadlineStays'), failed: true }),
  );
}

/** Resolves with null when the coach backs out. */
export async function saveChanges(
  event: EventDetail,
  patch: EventPatch,
  onNewDay: boolean,
): Promise<Toast | null> {
  if (Object.keys(patch).length > 0) {
    const question = {
      title: t('editor.changeTitle'),
      body: t(onNewDay ? 'editor.newDayText' : 'editor.changeText'),
      action: t('editor.this'),
    };
    const scope = hasFollowing(event) ? await askForScope(!onNewDay, question) : 'this';
    if (scope === null) return null;
    await updateEvent(event.id, patch, scope);
  }
  return { text: t('editor.saved') };
}

/** Asks first, and resolves with whether it was done. */
export async function cancelOrRestore(event: EventDetail): Promise<boolean> {
  const step = event.cancelled ? 'restore' : 'cancel';
  const scope = await askForScope(hasFollowing(event), {
    title: t(`editor.${step}.title`),
    body: t(`editor.${step}.text`),
    action: t(`editor.${step}.action`),
    danger: !event.cancelled,
  });
  if (scope === null) return false;
  await updateEvent(event.id, { cancelled: !event.cancelled }, scope);
  showToast({ text: t(`editor.${step}.done.${scope}`) });
  return true;
}

/** Asks first, and resolves with whether it was done. */
export async function deleteAfterAsking(event: EventDetail): Promise<boolean> {
  const count = event.answers.filter((answer) => explicitPart(answer) !== null).length;
  const consequences = [
    count > 0 && t('editor.delete.answers', { count }),
    hasFollowing(event) && t('editor.delete.following'),
    hasStarted(event, serverNow()) && t('editor.delete.attendance'),
    t('editor.delete.text'),
  ];
  const scope = await askForScope(hasFollowing(event), {
    title: t('editor.delete.title'),
    body: consequences.filter(Boolean).join(' '),
    action: t('editor.delete.action'),
    danger: true,
  });
  if (scope === null) return false;
  await deleteEvent(event.id, scope);
  showToast({ text: t(`editor.delete.done.${scope}`) });
  return true;
}
