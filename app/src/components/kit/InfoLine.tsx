import type { ReactNode } from 'react';
import { usePalette } from '../../theme/usePalette';
import { Glyph, type GlyphName } from './Glyph';
import { Row } from './Layout';
import { type Ink, inkColor, Words } from './Words';

interface InfoLineProps {
  icon: GlyphName;
  text: string;
  ink?: Ink;
  small?: boolean;
}

export function InfoLine({ icon, text, ink, small }: InfoLineProps): ReactNode {
  return (
    <Row gap={small ? 4 : 8}>
      <Glyph name={icon} size={small ? 14 : 18} color={inkColor(usePalette(), ink ?? 'muted')} />
      <Words look={small ? 'caption' : 'detail'} ink={ink ?? (small ? 'muted' : 'text')}>
        {text}
      </Words>
    </Row>
  );
}
