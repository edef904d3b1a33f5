import type { Absence } from '@attendance/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerAction } from '../../hooks/useServerAction';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import type { ScheduledPerson } from '../../queries/myPeople';
import { ActionButton } from '../kit/ActionButton';
import { endAbsence } from './endAbsence';

interface EndAbsenceButtonProps {
  person: ScheduledPerson;
  absence: Absence;
  how: 'delete' | 'back';
  accessibleName?: string;
  onEnded?(): void;
}

export function EndAbsenceButton({
  person,
  absence,
  how,
  accessibleName,
  onEnded,
}: EndAbsenceButtonProps): ReactNode {
  const { t } = useTranslation();
  const { busy, run } = useServerAction();
  const end = async (): Promise<void> => {
    if (await endAbsence(person, absence, how)) onEnded?.();
  };
  return (
    <ActionButton
      small
      kind={how === 'back' ? 'outline' : 'dangerOutline'}
      label={t(how === 'back' ? 'absences.back' : 'common.delete')}
      accessibleName={accessibleName}
      disabled={busy}
      blockedBy={useWriteBlock(person.team)}
      onPress={() => run(end)}
    />
  );
}
