import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import { GlyphDisc } from './Avatar';
import { Glyph, type GlyphName } from './Glyph';
import { Column, Row } from './Layout';
import { Panel } from './Panel';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface ListRowProps {
  title: string;
  /** The title is a sentence, not a name. */
  plain?: boolean;
  subline?: string | null;
  /** An avatar or a glyph disc. */
  leading?: ReactNode;
  /** Tags under the title. */
  tags?: ReactNode;
  /** Replaces the chevron. No control belongs here when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
  disabled?: boolean;
}

const styles = StyleSheet.create({ tappable: { justifyContent: 'center' }, panel: { paddingVertical: 12 } });

export function ListRow({
  title,
  plain,
  subline,
  leading,
  tags,
  trailing,
  onPress,
  disabled,
}: ListRowProps): ReactNode {
  const { outline } = usePalette();
  const content = (
    <Row gap={12}>
      {leading}
      <Column grow gap={2}>
        <Words look={plain ? 'body' : 'name'}>{title}</Words>
        {subline ? (
          <Words look="caption" ink="muted">
            {subline}
          </Words>
        ) : null}
        {tags ? (
          <Row wrap gap={4}>
            {tags}
          </Row>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Glyph name="chevron-right" size={24} color={outline} />)}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Tappable disabled={disabled} onPress={() => onPress()} style={styles.tappable}>
      {content}
    </Tappable>
  );
}

/** A row on a panel of its own; `icon` gives it a glyph disc, as in settings. */
export function PanelRow({ icon, ...row }: ListRowProps & { icon?: GlyphName }): ReactNode {
  return (
    <Panel style={styles.panel}>
      <ListRow leading={icon && <GlyphDisc icon={icon} />} {...row} />
    </Panel>
  );
}
