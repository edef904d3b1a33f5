import { loadAsync } from 'expo-font';
import { FONT_FILES, type FontName } from '../theme/fontFiles';

/** The fonts are in the app's bundle, and text that is laid out before they load keeps the wrong one. */
export async function loadFonts(): Promise<void> {
  await loadAsync(FONT_FILES).catch(() => {});
}

export function fontFamily(name: FontName): string {
  return name;
}
