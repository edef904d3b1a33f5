import { findInviteCodes } from '@attendance/core/rules';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../kit/ActionButton';
import { Field } from '../kit/Field';

export function PastedInvite({ onFound }: { onFound(code: string): void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  const read = (): void => {
    const [code, another] = findInviteCodes(text);
    if (code && !another) onFound(code);
    else setError(t(code ? 'join.manyCodes' : 'join.noCode'));
  };

  return (
    <>
      {/* A field of one line would join a pasted message's lines, and with them the code and the next word. */}
      <Field
        multiline
        label={t('join.link')}
        hint={t('join.linkHint')}
        value={text}
        error={error}
        onChange={(typed) => {
          setText(typed);
          setError(null);
        }}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ActionButton kind="outline" label={t('join.continue')} onPress={read} />
    </>
  );
}
