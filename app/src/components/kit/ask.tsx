import { t } from 'i18next';
import type { ReactNode } from 'react';
import { openSheet } from '../../stores/sheets';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { Words } from './Words';

interface Question {
  title: string;
  /** A sentence, or anything larger, such as a preview. */
  body?: ReactNode;
  /** For the button that backs out, where "Cancel" could be misread. */
  backLabel?: string;
}

type Option<V> = { value: V } & Pick<ActionButtonProps, 'label' | 'kind' | 'icon'>;

/** Asks in a sheet, since `Alert` does nothing on the web. Resolves with null when the user backs out. */
export function askToChoose<V>({
  title,
  body,
  backLabel,
  options,
}: Question & { options: Option<V>[] }): Promise<V | null> {
  return new Promise((resolve) => {
    let chosen: V | null = null;
    const render = (close: () => void): ReactNode => (
      <>
        {typeof body === 'string' ? <Words>{body}</Words> : body}
        {options.map(({ value, ...button }) => (
          <ActionButton
            key={button.label}
            {...button}
            onPress={() => {
              chosen = value;
              close();
            }}
          />
        ))}
        <ActionButton kind="grey" label={backLabel ?? t('common.cancel')} onPress={close} />
      </>
    );
    openSheet(title, render, () => resolve(chosen));
  });
}

export async function askToConfirm(
  question: Question & { action: string; danger?: boolean },
): Promise<boolean> {
  const option = {
    value: true,
    label: question.action,
    kind: question.danger ? 'danger' : 'filled',
  } as const;
  return (await askToChoose({ ...question, options: [option] })) === true;
}

export function askToDiscard(): Promise<boolean> {
  return askToConfirm({ title: t('common.discardTitle'), action: t('common.discard'), danger: true });
}
