import { type ReactNode, useEffect, useState } from 'react';
import { create } from 'zustand';

export interface OpenSheet {
  id: number;
  title: string;
  render(close: () => void): ReactNode;
  /** Called when the sheet goes, for whatever reason. */
  onClosed?(): void;
}

/** A stack in one host, because iOS shows no second modal beside a first. */
export const useSheets = create<{ stack: OpenSheet[] }>(() => ({ stack: [] }));

let lastId = 0;

/** The content is drawn outside the navigator and the team's scope, so pass it what it needs. */
export function openSheet(title: string, render: OpenSheet['render'], onClosed?: () => void): void {
  lastId += 1;
  useSheets.setState(({ stack }) => ({ stack: [...stack, { id: lastId, title, render, onClosed }] }));
}

export function closeSheet(sheet: OpenSheet): void {
  useSheets.setState(({ stack }) => ({ stack: stack.filter((other) => other !== sheet) }));
  sheet.onClosed?.();
}

const editedSheets = new WeakSet<OpenSheet>();

/** For a form that opens with its sheet: while it is edited, dismissing the sheet asks first. */
export function useSheetGuard(edited: boolean): void {
  const [sheet] = useState(() => useSheets.getState().stack.at(-1));
  useEffect(() => {
    if (sheet && edited) editedSheets.add(sheet);
    else if (sheet) editedSheets.delete(sheet);
  }, [sheet, edited]);
}

export function holdsEdits(sheet: OpenSheet): boolean {
  return editedSheets.has(sheet);
}

export function closeAllSheets(): void {
  useSheets.getState().stack.forEach(closeSheet);
}
