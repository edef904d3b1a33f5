import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Layout';
import { Words } from './Words';

const styles = StyleSheet.create({ row: { marginTop: 8, paddingHorizontal: 4 } });

export function SectionTitle({
  title,
  count,
  leading,
}: {
  title: string;
  count?: number;
  leading?: ReactNode;
}): ReactNode {
  return (
    <Row style={styles.row}>
      {leading}
      <Words role="heading" look="heading">
        {title}
        {count !== undefined && <Words look="detail" ink="muted">{`  ${count}`}</Words>}
      </Words>
    </Row>
  );
}
