import { t } from 'i18next';
import { Share, TurboModuleRegistry } from 'react-native';
import type * as ShareLibrary from 'react-native-share';
import { showToast } from '../stores/toasts';

function openShareSheet(message: string): Promise<unknown> {
  // Importing the library throws where its native module is missing, as in Expo Go.
  if (!TurboModuleRegistry.get('RNShare')) return Share.share({ message });
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const library = require('react-native-share') as typeof ShareLibrary;
  return library.default.open({ message, failOnCancel: false });
}

/** Opens the share sheet. Never rejects: a failure shows as a toast, and backing out is none. */
export async function shareText(text: string): Promise<void> {
  await openShareSheet(text).catch(() => showToast({ text: t('sharing.failed'), failed: true }));
}
