import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/usePalette';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.inset,
    borderWidth: 2,
    borderColor: palette.outline,
  },
  ticked: { backgroundColor: palette.accent.fill, borderColor: palette.accent.fill },
}));

export function TickBox({ ticked }: { ticked: boolean }): ReactNode {
  const styles = useStyles();
  const { onFill } = usePalette();
  return (
    <View style={[styles.box, ticked && styles.ticked]}>
      {ticked && <Glyph name="check" color={onFill} />}
    </View>
  );
}

export function CheckField(props: FieldProps<boolean> & { disabled?: boolean }): ReactNode {
  const { label, value, onChange, error, hint, disabled } = props;
  return (
    <FieldFrame error={error} hint={hint}>
      <Tappable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={useStyles().row}
      >
        <TickBox ticked={value} />
        <Words>{label}</Words>
      </Tappable>
    </FieldFrame>
  );
}
