import type { SubscriptionStatus } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { changeSubscription } from '../../api/subscription';
import { useServerAction } from '../../hooks/useServerAction';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import { showToast } from '../../stores/toasts';
import { ActionButton } from '../kit/ActionButton';
import { askToConfirm } from '../kit/ask';

export function SubscriptionActions({
  teamId,
  status,
}: {
  teamId: string;
  status: SubscriptionStatus;
}): ReactNode {
  const { t } = useTranslation();
  const blockedBy = useWriteBlock();
  const { busy, run } = useServerAction();

  const restore = async (): Promise<void> => {
    const restored = await changeSubscription(teamId, 'restore');
    if (restored.status !== 'active') showToast({ text: t('subscription.nothingToRestore') });
  };
  const end = async (): Promise<void> => {
    const question = { title: t('subscription.endTitle'), body: t('subscription.endText') };
    if (await askToConfirm({ ...question, action: t('subscription.endNow'), danger: true }))
      await changeSubscription(teamId, 'lapse');
  };

  if (status === 'active') {
    return (
      <ActionButton
        kind="dangerOutline"
        label={t('subscription.end')}
        busy={busy}
        blockedBy={blockedBy}
        onPress={() => run(end)}
      />
    );
  }
  return (
    <>
      <ActionButton
        label={t('subscription.purchase')}
        busy={busy}
        blockedBy={blockedBy}
        onPress={() => run(() => changeSubscription(teamId, 'purchase'))}
      />
      <ActionButton
        kind="link"
        label={t('subscription.restore')}
        disabled={busy || blockedBy !== null}
        onPress={() => run(restore)}
      />
    </>
  );
}
