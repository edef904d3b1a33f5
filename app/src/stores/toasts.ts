import { create } from 'zustand';

export interface Toast {
  text: string;
  failed?: boolean;
  actions?: { label: string; onPress(): void }[];
}

export const useToasts = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToasts.setState({ toast });
}

export function hideToast(): void {
  useToasts.setState({ toast: null });
}

/** Spares a newer toast, which may not be drawn yet. */
export function expireToast(toast: Toast): void {
  if (useToasts.getState().toast === toast) hideToast();
}

/** Acts on the latest toast, because the one on screen can be a frame behind and would undo the wrong tap. */
export function takeToastAction(label: string): void {
  const action = useToasts.getState().toast?.actions?.find((candidate) => candidate.label === label);
  hideToast();
  action?.onPress();
}
