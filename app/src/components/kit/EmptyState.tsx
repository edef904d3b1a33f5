import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import { Glyph, type GlyphName } from './Glyph';
import { Column } from './Layout';
import { Words } from './Words';

interface EmptyStateProps {
  icon: GlyphName;
  title: string;
  text: string;
  /** One or two buttons. */
  children?: ReactNode;
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', paddingVertical: 32, paddingHorizontal: 16 },
  buttons: { alignSelf: 'stretch', marginTop: 16 },
});

export function EmptyState({ icon, title, text, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap={8} style={styles.box}>
      <Glyph name={icon} size={72} color={usePalette().outline} />
      <Words role="heading" look="title" centered>
        {title}
      </Words>
      <Words look="detail" ink="muted" centered>
        {text}
      </Words>
      {children ? <Column style={styles.buttons}>{children}</Column> : null}
    </Column>
  );
}
