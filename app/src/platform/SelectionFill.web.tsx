import type { ReactNode } from 'react';
import { RADIUS } from '../theme/metrics';
import type { SelectionFillProps } from './types';

/** The same transition in CSS (see public/index.html), which keeps reanimated out of the web bundle. */
export function SelectionFill({ color, animated }: SelectionFillProps): ReactNode {
  const style = {
    position: 'absolute',
    inset: 0,
    backgroundColor: color,
    borderRadius: RADIUS.inset,
  } as const;
  return <div className={animated ? 'selection-grow' : undefined} style={style} />;
}
