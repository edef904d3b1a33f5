import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import { fieldBox } from './fieldLook';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface FieldButtonProps {
  label: string;
  text: string;
  placeholder: string;
  icon: GlyphName;
  invalid?: boolean;
  onPress(): void;
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});

/** Looks like a field, and opens a picker. */
export function FieldButton({
  label,
  text,
  placeholder,
  icon,
  invalid,
  onPress,
}: FieldButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Tappable
      aria-label={`${label}: ${text || placeholder}`}
      onPress={() => onPress()}
      style={[styles.box, fieldBox(palette, { invalid })]}
    >
      <Words ink={text ? 'text' : 'muted'} style={styles.text}>
        {text || placeholder}
      </Words>
      <Glyph name={icon} color={palette.muted} />
    </Tappable>
  );
}
