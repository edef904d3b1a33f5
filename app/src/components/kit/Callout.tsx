import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';
import { Glyph, type GlyphName } from './Glyph';
import { Column, Row } from './Layout';
import { Words } from './Words';

interface CalloutProps {
  text: string;
  /** `out` is an error, and is announced at once. */
  tone?: Tone;
  icon?: GlyphName;
  /** From edge to edge, under the top band. */
  flush?: boolean;
  /** A link at the end of the line or, where there is no room, below it. */
  aside?: ReactNode;
  /** Buttons below the text. */
  children?: ReactNode;
}

const styles = StyleSheet.create({
  box: { padding: 12, borderRadius: RADIUS.inset },
  line: { justifyContent: 'flex-end', rowGap: 0 },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  text: { flex: 1 },
  flush: { paddingHorizontal: 16, paddingVertical: 8 },
});

export function Callout({ text, tone = 'accent', icon, flush, aside, children }: CalloutProps): ReactNode {
  const { wash, ink } = usePalette()[tone];
  const failed = tone === 'out';
  return (
    <Column gap={8} style={[flush ? styles.flush : styles.box, { backgroundColor: wash }]}>
      <Row wrap style={styles.line}>
        <Row role={failed ? 'alert' : 'status'} style={styles.message}>
          <Glyph name={icon ?? (failed ? 'alert-circle-outline' : 'information-outline')} color={ink} />
          <Words look="detail" style={styles.text}>
            {text}
          </Words>
        </Row>
        {aside}
      </Row>
      {children ? <Row wrap>{children}</Row> : null}
    </Column>
  );
}
