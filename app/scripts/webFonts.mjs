import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import subsetFont from 'subset-font';
import { APP_FOLDER } from './expo.mjs';

const require = createRequire(import.meta.url);

const span = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

// Latin with its extensions, and punctuation. Other scripts show in the system's font.
const LATIN = [...span(0x20, 0x24f), ...span(0x1e00, 0x1eff), ...span(0x2000, 0x206f), 0x20ac];

const FONTS = {
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf': LATIN,
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf': LATIN,
  '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf': LATIN,
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf': Object.values(
    require('../src/components/kit/glyphs.json'),
  ),
};

/** Cuts the fonts down to what the app draws, since a browser has to download them. Resolves with their folder. */
export async function cutWebFonts() {
  // Not under .expo: the path becomes part of the address, and the server serves no hidden folders.
  const folder = join(APP_FOLDER, 'generated');
  await mkdir(folder, { recursive: true });
  for (const [font, codePoints] of Object.entries(FONTS)) {
    const cut = await subsetFont(await readFile(require.resolve(font)), String.fromCodePoint(...codePoints));
    await writeFile(join(folder, basename(font)), cut);
  }
  return folder;
}
