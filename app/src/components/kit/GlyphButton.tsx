import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';
import { type Ink, inkColor } from './Words';

interface GlyphButtonProps {
  icon: GlyphName;
  label: string;
  onPress(): void;
  /** `onFill` in the top band. */
  ink?: Ink;
  disabled?: boolean;
  children?: ReactNode;
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });

export function GlyphButton({
  icon,
  label,
  onPress,
  ink = 'muted',
  disabled,
  children,
}: GlyphButtonProps): ReactNode {
  return (
    <Tappable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <Glyph name={icon} size={24} color={inkColor(usePalette(), ink)} />
      {children}
    </Tappable>
  );
}
