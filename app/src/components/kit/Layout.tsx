import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { styleFor } from '../../theme/styleFor';

interface GroupProps extends ViewProps {
  gap?: number;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

const gapStyle = styleFor((gap: number) => ({ gap }));
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});

export function Column({ gap = 12, grow, style, ...props }: GroupProps): ReactNode {
  return <View {...props} style={[gapStyle(gap), grow && styles.grow, style]} />;
}

export function Row({ gap = 8, wrap, style, ...props }: GroupProps & { wrap?: boolean }): ReactNode {
  return <Column {...props} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />;
}
