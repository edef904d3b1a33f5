import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../components/kit/ActionButton';
import { Callout } from '../components/kit/Callout';
import type { CheckedForm } from './useCheckedForm';

export interface SaveBarProps<Values> {
  form: CheckedForm<Values>;
  saveLabel?: string;
  /** From `useWriteBlock`. The form stays editable. */
  blockedBy: string | null;
}

export function SaveBar<Values>({ form, saveLabel, blockedBy }: SaveBarProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {form.failure && <Callout tone="out" text={form.failure} />}
      <ActionButton
        label={saveLabel ?? t('common.save')}
        busy={form.saving}
        blockedBy={blockedBy}
        onPress={form.submit}
      />
    </>
  );
}
