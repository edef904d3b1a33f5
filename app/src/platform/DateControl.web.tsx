import { LIMITS } from '@attendance/core/rules';
import { type ReactNode, useState } from 'react';
import { fieldBox, fieldText } from '../components/kit/fieldLook';
import { usePalette } from '../theme/usePalette';
import type { DateControlProps } from './types';

/** Stands in for a day that the browser cannot read, such as 31 February, so that it fails as one. */
const UNREADABLE = 'unreadable';

export function DateControl({ mode, label, value, onChange, invalid }: DateControlProps): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const report = (input: HTMLInputElement): void => {
    const typed = input.validity.badInput ? UNREADABLE : input.value;
    if (typed !== value) onChange(typed);
  };
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value === UNREADABLE ? '' : value}
      max={mode === 'date' ? `${LIMITS.lastYear}-12-31` : undefined}
      onChange={(change) => report(change.target)}
      onFocus={() => setFocused(true)}
      onBlur={(blur) => {
        setFocused(false);
        report(blur.target);
      }}
      style={{
        ...fieldBox(palette, { focused, invalid }),
        ...fieldText(palette),
        colorScheme: palette.dark ? 'dark' : 'light',
        appearance: 'none',
        boxSizing: 'border-box',
        width: '100%',
        minWidth: 0,
        outline: 'none',
      }}
    />
  );
}
