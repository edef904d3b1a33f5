import type { Team } from '@attendance/core/contract';
import type { ReactNode } from 'react';
import { useWriteBlock } from '../hooks/useWriteBlock';
import { useSheetGuard } from '../stores/sheets';
import { SaveBar } from './SaveBar';
import type { CheckedForm } from './useCheckedForm';

export interface TeamSheetProps {
  team: Team;
  close(): void;
}

interface SheetFormProps<Values> {
  team: Team;
  form: CheckedForm<Values>;
  children: ReactNode;
}

/** A short form of a team, in a sheet. */
export function SheetForm<Values>({ team, form, children }: SheetFormProps<Values>): ReactNode {
  useSheetGuard(form.edited);
  return (
    <>
      {children}
      <SaveBar form={form} blockedBy={useWriteBlock(team)} />
    </>
  );
}
