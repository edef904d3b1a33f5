import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateControl } from '../../platform/DateControl';
import type { DateControlProps } from '../../platform/types';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Row } from './Layout';

type DateFieldProps = FieldProps<string> & Partial<Pick<DateControlProps, 'mode' | 'startAt'>>;

/** A day (`YYYY-MM-DD`) or, with `mode="time"`, a time (`HH:mm`), in the platform's own picker. */
export function DateField({ error, hint, mode = 'date', ...control }: DateFieldProps): ReactNode {
  return (
    <FieldFrame label={control.label} error={error} hint={hint}>
      <DateControl {...control} mode={mode} invalid={Boolean(error)} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: 150 },
});

/** Side by side where there is room, else one under the other. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap gap={12} style={styles.pair}>
      {Children.map(children, (child) => child && <View style={styles.half}>{child}</View>)}
    </Row>
  );
}
