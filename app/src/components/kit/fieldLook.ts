import { CONTROL_HEIGHT, RADIUS } from '../../theme/metrics';
import type { Palette } from '../../theme/palettes';
import { fontFamily } from '../../platform/fonts';

// Plain values that both React Native and a browser's own input understand.
type FieldBox = Record<
  'minHeight' | 'borderRadius' | 'borderWidth' | 'paddingLeft' | 'paddingRight',
  number
> &
  Record<'borderColor' | 'backgroundColor', string> & { borderStyle: 'solid' };

export function fieldBox(palette: Palette, state: { focused?: boolean; invalid?: boolean }): FieldBox {
  const stressed = state.focused || state.invalid;
  const stressColor = state.invalid ? palette.out.ink : palette.accent.ink;
  const borderWidth = stressed ? 2 : 1;
  return {
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.card,
    borderStyle: 'solid',
    borderWidth,
    borderColor: stressed ? stressColor : palette.outline,
    backgroundColor: state.focused ? palette.card : palette.inset,
    paddingLeft: 14 - borderWidth,
    paddingRight: 14 - borderWidth,
  };
}

export function fieldText(palette: Palette): { fontFamily: string; fontSize: number; color: string } {
  return { fontFamily: fontFamily('InterRegular'), fontSize: 16, color: palette.text };
}
