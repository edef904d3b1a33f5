import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { showToast } from '../stores/toasts';

/** False where the browser has no share sheet, or refuses to open it. */
async function openShareSheet(text: string): Promise<boolean> {
  try {
    await navigator.share({ text });
    return true;
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError';
  }
}

export async function shareText(text: string): Promise<void> {
  if (await openShareSheet(text)) return;
  const copied = await setStringAsync(text).catch(() => false);
  showToast(copied ? { text: t('sharing.copied') } : { text: t('sharing.failed'), failed: true });
}
