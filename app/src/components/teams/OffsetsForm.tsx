import { checkInput, teamPatch } from '@attendance/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateTeam } from '../../api/teams';
import { SheetForm, type TeamSheetProps } from '../../forms/SheetForm';
import { useCheckedForm } from '../../forms/useCheckedForm';
import { Field } from '../kit/Field';
import type { FieldProps } from '../kit/FieldFrame';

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
    save: (_, { changes }) => updateTeam(team.id, changes),
    onSaved: close,
  });
  const bindHours = (name: keyof typeof form.values): Omit<FieldProps<string>, 'label'> => {
    const field = form.bind(name);
    return field.error && typeof hoursIn(field.value) === 'string'
      ? { ...field, error: t('settings.wholeHours') }
      : field;
  };
  return (
    <SheetForm team={team} form={form}>
      <Field
        label={t('settings.deadline')}
        hint={t('settings.deadlineHint')}
        inputMode="numeric"
        {...bindHours('defaultDeadlineHours')}
      />
      <Field
        label={t('settings.reminder')}
        hint={t('settings.reminderHint')}
        inputMode="numeric"
        {...bindHours('reminderHours')}
      />
    </SheetForm>
  );
}
