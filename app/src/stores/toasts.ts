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
