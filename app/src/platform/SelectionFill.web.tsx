import type { ReactNode } from 'react';
import type { SelectionFillProps } from './types';

/** The same transition in CSS (see public/index.html), which keeps reanimated out of the web bundle. */
export function SelectionFill({ selected, color }: SelectionFillProps): ReactNode {
  return selected ? <div className="selection-fill" style={{ backgroundColor: color }} /> : null;
}
