import type { ReactNode } from 'react';
import { Column } from './Layout';
import { Words } from './Words';

export interface FieldProps<V> {
  label: string;
  value: V;
  onChange(value: V): void;
  error?: string | null;
  hint?: string;
}

interface FieldFrameProps {
  label?: string;
  error?: string | null;
  hint?: string;
  children: ReactNode;
}

/** A label over a control, and its error or hint below. */
export function FieldFrame({ label, error, hint, children }: FieldFrameProps): ReactNode {
  const below = error ?? hint;
  return (
    <Column gap={6}>
      {label ? <Words look="label">{label}</Words> : null}
      {children}
      {below ? (
        <Words key={error} role={error ? 'alert' : undefined} look="caption" ink={error ? 'out' : 'muted'}>
          {below}
        </Words>
      ) : null}
    </Column>
  );
}
