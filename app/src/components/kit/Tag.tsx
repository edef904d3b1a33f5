import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';
import { Glyph, type GlyphName } from './Glyph';
import { Row } from './Layout';
import { Words } from './Words';

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADIUS.card, maxWidth: '100%' },
});

export function Tag({
  text,
  tone = 'accent',
  icon,
}: {
  text: string;
  tone?: Tone;
  icon?: GlyphName;
}): ReactNode {
  const { wash, ink } = usePalette()[tone];
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: wash }]}>
      {icon && <Glyph name={icon} size={14} color={ink} />}
      <Words look="tag" ink={tone}>
        {text}
      </Words>
    </Row>
  );
}
