import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../kit/ActionButton';
import { Field } from '../kit/Field';
import { askForCode, type AwaitedCode, useSignInStep } from './useSignInStep';

interface EmailStepProps {
  email: string;
  onChange(email: string): void;
  onAwait(code: AwaitedCode): void;
}

export function EmailStep({ email, onChange, onAwait }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const step = useSignInStep();
  const send = (): void => step.attempt(async () => onAwait(await askForCode(email)));
  return (
    <>
      <Field
        label={t('signin.email')}
        hint={t('signin.emailHint')}
        value={email}
        error={step.error}
        onChange={(typed) => {
          step.clearError();
          onChange(typed);
        }}
        onSubmitEditing={send}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <ActionButton
        label={t(step.unreached ? 'common.retry' : 'signin.sendCode')}
        busy={step.busy}
        onPress={send}
      />
    </>
  );
}
