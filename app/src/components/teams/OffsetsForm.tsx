import { checkInput, teamPatch } from '@attendance/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateTeam } from '../../api/teams';
import { SheetForm, type TeamSheetProps } from '../../forms/SheetForm';
import { useCheckedForm } from '../../forms/useCheckedForm';
import { Field } from '../kit/Field';

/** Digits only, since `Number` would read an empty field as 0 and the German "1.000" as 1. */
function hoursIn(typed: string): number | string | null {
  const text = typed.normalize('NFKC').trim();
  return /^-?\d+$/.test(text) ? Number(text) : text || null;
}

export function OffsetsForm({ team, close }: TeamSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useCheckedForm({
    defaultValues: {
      defaultDeadlineHours: String(team.defaultDeadlineHours),
      reminderHours: String(team.reminderHours),
    },
    check: (typed) =>
      checkInput(teamPatch, {
        defaultDeadlineHours: hoursIn(typed.defaultDeadlineHours),
        reminderHours: hoursIn(typed.reminderHours),
      }),
    save: (offsets) => updateTeam(team.id, offsets),
    onSaved: close,
  });
  return (
    <SheetForm team={team} form={form}>
      <Field
        label={t('settings.deadline')}
        hint={t('settings.deadlineHint')}
        inputMode="numeric"
        {...form.bind('defaultDeadlineHours')}
      />
      <Field
        label={t('settings.reminder')}
        hint={t('settings.reminderHint')}
        inputMode="numeric"
        {...form.bind('reminderHours')}
      />
    </SheetForm>
  );
}
