import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, TOUCH_SIZE } from '../../theme/metrics';
import type { Palette } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';
import { Glyph, type GlyphName } from './Glyph';
import { Column } from './Layout';
import { Tappable } from './Tappable';
import { type Ink, inkColor, Words } from './Words';

const outlined = (color: string): ViewStyle => ({ borderWidth: 2, borderColor: color });

const KINDS = {
  filled: { ink: 'onFill', box: (palette) => ({ backgroundColor: palette.accent.fill }) },
  grey: { ink: 'text', box: (palette) => ({ backgroundColor: palette.none.wash }) },
  outline: { ink: 'accent', box: (palette) => outlined(palette.accent.ink) },
  danger: { ink: 'onFill', box: (palette) => ({ backgroundColor: palette.out.fill }) },
  dangerOutline: { ink: 'out', box: (palette) => outlined(palette.out.ink) },
  link: { ink: 'accent', box: () => ({ paddingHorizontal: 4 }) },
} satisfies Record<string, { ink: Ink; box(palette: Palette): ViewStyle }>;

export interface ActionButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: GlyphName;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button, and says why below it. */
  blockedBy?: string | null;
  /** Where the label alone does not say what it acts on. */
  accessibleName?: string;
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
    maxWidth: '100%',
  },
  small: { minHeight: TOUCH_SIZE, paddingHorizontal: 14, gap: 6 },
});

export function ActionButton(props: ActionButtonProps): ReactNode {
  const { label, kind = 'filled', icon, small = kind === 'link', busy, blockedBy } = props;
  const palette = usePalette();
  const { ink, box } = KINDS[kind];
  const color = inkColor(palette, ink);
  const button = (
    <Tappable
      aria-label={props.accessibleName ?? label}
      aria-busy={busy}
      disabled={props.disabled || busy || Boolean(blockedBy)}
      onPress={() => props.onPress()}
      style={[styles.button, small && styles.small, box(palette)]}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : icon && <Glyph name={icon} color={color} />}
      <Words look={small ? 'label' : 'name'} ink={ink} centered>
        {label}
      </Words>
    </Tappable>
  );
  if (blockedBy === undefined) return button;
  return (
    <Column gap={6}>
      {button}
      {blockedBy && (
        <Words look="caption" ink="muted" centered>
          {blockedBy}
        </Words>
      )}
    </Column>
  );
}
