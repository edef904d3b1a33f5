import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';
import { Column } from './Layout';
import { Words } from './Words';

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderRadius: RADIUS.card,
  },
});

/** Tiles share a `Row` evenly. */
export function FigureTile({
  label,
  figure,
  tone,
}: {
  label: string;
  figure: string | number;
  tone: Tone;
}): ReactNode {
  const backgroundColor = usePalette()[tone].fill;
  return (
    <Column
      grow
      gap={2}
      accessible
      role="img"
      aria-label={`${label}: ${figure}`}
      style={[styles.tile, { backgroundColor }]}
    >
      <Words look="tag" ink="onFill" centered maxFontSizeMultiplier={1.3}>
        {label}
      </Words>
      <Words look="figure" ink="onFill" maxFontSizeMultiplier={1.3}>
        {figure}
      </Words>
    </Column>
  );
}
