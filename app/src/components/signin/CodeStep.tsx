import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { verifyCode } from '../../api/auth';
import { signIn } from '../../session/userSession';
import { serverNow, useByClock } from '../../stores/clock';
import { usePreferences } from '../../stores/preferences';
import { ActionButton } from '../kit/ActionButton';
import { Callout } from '../kit/Callout';
import { Field } from '../kit/Field';
import { Column } from '../kit/Layout';
import { askForCode, type AwaitedCode, useSignInStep } from './useSignInStep';

interface CodeStepProps {
  email: string;
  awaited: AwaitedCode;
  /** With null, back to the address. */
  onAwait(code: AwaitedCode | null): void;
}

export function CodeStep({ email, awaited, onAwait }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const step = useSignInStep();
  const language = usePreferences((preferences) => preferences.language);
  const [code, setCode] = useState('');
  const [shownAt] = useState(serverNow);
  const seconds = useByClock((now) =>
    Math.max(0, Math.ceil((awaited.resendAt - Math.max(now, shownAt)) / 1000)),
  );

  const verify = (): void => step.attempt(async () => signIn(await verifyCode({ email, code, language })));
  const resend = (): void =>
    step.attempt(async () => {
      onAwait(await askForCode(email));
      setCode('');
    });

  return (
    <>
      <Callout icon="email-outline" text={t(`signin.delivery.${awaited.delivery}`, { email })} />
      <Field
        label={t('signin.code')}
        value={code}
        error={step.error}
        onChange={(typed) => {
          step.clearError();
          setCode(typed);
        }}
        onSubmitEditing={verify}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <ActionButton
        label={t(step.unreached ? 'common.retry' : 'signin.verify')}
        busy={step.busy}
        onPress={verify}
      />
      <Column gap={0}>
        <ActionButton
          kind="link"
          label={seconds > 0 ? t('signin.resendIn', { seconds }) : t('signin.resend')}
          disabled={seconds > 0}
          onPress={resend}
        />
        <ActionButton kind="link" label={t('signin.otherEmail')} onPress={() => onAwait(null)} />
      </Column>
    </>
  );
}
