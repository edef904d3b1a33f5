import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';
import { Column } from './Layout';

const useStyles = themedStyles((palette) => ({
  panel: { backgroundColor: palette.card, borderRadius: RADIUS.card, padding: 16, boxShadow: palette.shadow },
  inset: { backgroundColor: palette.inset, borderRadius: RADIUS.inset, padding: 12 },
}));

type PanelProps = ViewProps & { gap?: number };

export function Panel({ style, ...props }: PanelProps): ReactNode {
  return <Column {...props} style={[useStyles().panel, style]} />;
}

/** A grey area inside a panel. */
export function Inset({ style, gap = 8, ...props }: PanelProps): ReactNode {
  return <Column {...props} gap={gap} style={[useStyles().inset, style]} />;
}
