import type { EventDetail } from '@attendance/core/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerAction } from '../../hooks/useServerAction';
import { useTeam } from '../../hooks/useTeam';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import { ActionButton } from '../kit/ActionButton';
import { cancelOrRestore, deleteAfterAsking } from './eventWrites';

export function EventRemoval({ event, onDeleted }: { event: EventDetail; onDeleted(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { busy, run } = useServerAction();
  const disabled = useWriteBlock(useTeam()) !== null || busy;
  return (
    <>
      <ActionButton
        small
        kind="outline"
        icon={event.cancelled ? 'calendar-refresh-outline' : 'cancel'}
        label={t(event.cancelled ? 'editor.restore.action' : 'editor.cancel.action')}
        disabled={disabled}
        onPress={() => run(async () => (await cancelOrRestore(event)) && navigation.goBack())}
      />
      <ActionButton
        small
        kind="dangerOutline"
        icon="delete-outline"
        label={t('editor.delete.action')}
        disabled={disabled}
        onPress={() => run(async () => (await deleteAfterAsking(event)) && onDeleted())}
      />
    </>
  );
}
