import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { usePreferences } from '../../stores/preferences';
import { COLUMN_WIDTH } from '../../theme/metrics';
import { PALETTES } from '../../theme/palettes';
import { PaletteContext } from '../../theme/usePalette';

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, overflow: 'hidden' },
});

/** Gives the app its palette, and centres it on a wide window. */
export function AppColumn({ children }: { children: ReactNode }): ReactNode {
  const { accent, appearance } = usePreferences();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[accent][appearance === 'system' ? system : appearance];
  return (
    <PaletteContext value={palette}>
      <View style={[styles.window, { backgroundColor: palette.hairline }]}>
        <View style={[styles.column, { backgroundColor: palette.page }]}>{children}</View>
      </View>
    </PaletteContext>
  );
}
