import { FontDisplay, loadAsync } from 'expo-font';
import { FONT_FILES, type FontName } from '../theme/fontFiles';

/** Returns at once: text shows in the system font until Inter arrives. */
export async function loadFonts(): Promise<void> {
  for (const [name, uri] of Object.entries(FONT_FILES)) {
    loadAsync(name, { uri, display: FontDisplay.SWAP }).catch(() => {});
  }
}

export function fontFamily(name: FontName): string {
  return `${name}, system-ui, sans-serif`;
}
