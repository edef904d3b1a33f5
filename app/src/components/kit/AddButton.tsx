import type { ReactNode } from 'react';
import { showToast } from '../../stores/toasts';
import { CONTROL_HEIGHT, RADIUS } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/usePalette';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

const useStyles = themedStyles((palette) => ({
  button: {
    position: 'absolute',
    right: 16,
    bottom: 16,
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accent.fill,
    boxShadow: '0 4px 8px rgba(0, 0, 0, 0.3)',
  },
  blocked: { backgroundColor: palette.none.fill },
}));

interface AddButtonProps {
  label: string;
  onPress(): void;
  /** Greys the button; a tap then says why. */
  blockedBy?: string | null;
}

/** The round button at the bottom right; give it to a page as `floating`. */
export function AddButton({ label, onPress, blockedBy }: AddButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      onPress={() => (blockedBy ? showToast({ text: blockedBy }) : onPress())}
      style={[styles.button, blockedBy ? styles.blocked : null]}
    >
      <Glyph name="plus" size={28} color={usePalette().onFill} />
    </Tappable>
  );
}
