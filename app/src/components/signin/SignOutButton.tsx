import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefused } from '../../offline/queuedAnswers';
import { useAnswerQueue } from '../../offline/userQueue';
import { signOut } from '../../session/userSession';
import { ActionButton } from '../kit/ActionButton';
import { askToConfirm } from '../kit/ask';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const confirmAndSignOut = async (): Promise<void> => {
    const unsent = useAnswerQueue.getState().entries.filter((entry) => !isRefused(entry));
    const count = new Set(unsent.map((entry) => entry.eventId + entry.memberId)).size;
    const warning = {
      title: t('signin.unsentTitle', { count }),
      body: t('signin.unsentText'),
      action: t('signin.signOutAnyway'),
      danger: true,
    };
    if (count === 0 || (await askToConfirm(warning))) await signOut();
  };
  return (
    <ActionButton
      kind="dangerOutline"
      icon="logout"
      label={t('signin.signOut')}
      onPress={confirmAndSignOut}
    />
  );
}
