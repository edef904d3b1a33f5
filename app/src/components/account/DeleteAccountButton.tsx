import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteMe, fetchDeletionPreview } from '../../api/me';
import { useServerAction } from '../../hooks/useServerAction';
import { useOffline } from '../../stores/connection';
import { signOut } from '../../session/userSession';
import { ActionButton } from '../kit/ActionButton';
import { askToChoose, askToConfirm } from '../kit/ask';
import { Callout } from '../kit/Callout';
import { Words } from '../kit/Words';
import { namesOf } from '../squad/roster';

async function deleteAccount(t: TFunction): Promise<void> {
  const { lastCoachOf, childrenWithoutOtherParent: children } = await fetchDeletionPreview();
  if (lastCoachOf.length > 0) {
    await askToChoose({
      title: t('account.lastCoachTitle'),
      body: t('account.lastCoach', { names: namesOf(lastCoachOf) }),
      options: [],
    });
    return;
  }
  const body = (
    <>
      <Words>{t('account.deleteText')}</Words>
      {children.length > 0 && (
        <Callout
          tone="out"
          text={t('account.childrenGoToo', { count: children.length, names: namesOf(children) })}
        />
      )}
    </>
  );
  if (
    !(await askToConfirm({
      title: t('account.deleteTitle'),
      body,
      action: t('settings.deleteForGood'),
      danger: true,
    }))
  )
    return;
  await deleteMe();
  await signOut();
}

export function DeleteAccountButton(): ReactNode {
  const { t } = useTranslation();
  const { busy, run } = useServerAction();
  return (
    <ActionButton
      kind="link"
      icon="delete-outline"
      label={t('account.delete')}
      busy={busy}
      disabled={useOffline()}
      onPress={() => run(() => deleteAccount(t))}
    />
  );
}
