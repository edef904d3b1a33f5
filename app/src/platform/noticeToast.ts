import { t } from 'i18next';
import { showToast } from '../stores/toasts';

export function showNoticeToast(text: string, onOpen: () => void): void {
  showToast({ text, actions: [{ label: t('alerts.open'), onPress: onOpen }] });
}
