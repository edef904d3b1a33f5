import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TOUCH_SIZE } from '../../theme/metrics';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});

/** Whatever can be tapped: large enough for a thumb, and it shows that it was pressed. */
export function Tappable({ style, role = 'button', ...props }: TappableProps): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
        style,
      ]}
    />
  );
}
