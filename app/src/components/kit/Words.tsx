import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Palette, Tone } from '../../theme/palettes';
import { styleFor } from '../../theme/styleFor';
import { TYPE_SCALE } from '../../theme/typeScale';
import { usePalette } from '../../theme/usePalette';

export type Ink = Tone | 'text' | 'muted' | 'onFill';

export function inkColor(palette: Palette, ink: Ink): string {
  const color = palette[ink];
  return typeof color === 'string' ? color : color.ink;
}

interface WordsProps extends TextProps {
  look?: keyof typeof TYPE_SCALE;
  ink?: Ink;
  centered?: boolean;
}

const colorStyle = styleFor((color: string) => ({ color }));
const looks = StyleSheet.create(TYPE_SCALE);
const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  centered: { textAlign: 'center', maxWidth: '100%' },
});

export function Words({ look = 'body', ink = 'text', centered, style, ...props }: WordsProps): ReactNode {
  const color = colorStyle(inkColor(usePalette(), ink));
  return <Text {...props} style={[looks[look], styles.shrinks, color, centered && styles.centered, style]} />;
}
