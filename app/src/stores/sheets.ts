import type { ReactNode } from 'react';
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

export function closeAllSheets(): void {
  useSheets.getState().stack.forEach(closeSheet);
}
