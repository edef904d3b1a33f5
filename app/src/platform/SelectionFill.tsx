import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Keyframe, ReduceMotion } from 'react-native-reanimated';
import { RADIUS } from '../theme/metrics';
import type { SelectionFillProps } from './types';

const grow = new Keyframe({
  0: { transform: [{ scale: 0.85 }] },
  100: { transform: [{ scale: 1 }] },
})
  .duration(140)
  .reduceMotion(ReduceMotion.System);

/** The colour behind a chosen answer. It is there in the first frame, and then grows to fill the button. */
export function SelectionFill({ color, animated }: SelectionFillProps): ReactNode {
  return (
    <Animated.View
      entering={animated ? grow : undefined}
      style={[StyleSheet.absoluteFill, { backgroundColor: color, borderRadius: RADIUS.inset }]}
    />
  );
}
