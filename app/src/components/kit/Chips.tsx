import type { ReactNode } from 'react';
import type { Role } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/usePalette';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Glyph, type GlyphName } from './Glyph';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { inkColor, Words } from './Words';

const useStyles = themedStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.sheet + 2,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  chosen: { backgroundColor: palette.accent.fill, borderColor: palette.accent.ink },
}));

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: GlyphName;
  chosen?: boolean;
  role?: Extract<Role, 'button' | 'radio' | 'checkbox'>;
  disabled?: boolean;
  accessibleName?: string;
}

export function Chip({ label, onPress, icon, chosen, role = 'button', ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const ink = chosen ? 'onFill' : 'text';
  return (
    <Tappable
      role={role}
      aria-label={props.accessibleName ?? label}
      aria-checked={role === 'button' ? undefined : Boolean(chosen)}
      disabled={props.disabled}
      onPress={() => onPress()}
      style={[styles.chip, chosen && styles.chosen]}
    >
      {icon && <Glyph name={icon} size={18} color={inkColor(palette, ink)} />}
      <Words look="label" ink={ink}>
        {label}
      </Words>
    </Tappable>
  );
}

export interface Choice<V> {
  value: V;
  label: string;
  icon?: GlyphName;
  accessibleName?: string;
}

interface ChipsProps<V> extends Omit<FieldProps<unknown>, 'value' | 'onChange'> {
  choices: readonly Choice<V>[];
  role: 'radio' | 'checkbox';
  isChosen(value: V): boolean;
  onPick(value: V): void;
}

function Chips<V>({ choices, role, isChosen, onPick, label, error, hint }: ChipsProps<V>): ReactNode {
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Row wrap role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
        {choices.map(({ value, ...chip }) => (
          <Chip
            key={String(value)}
            {...chip}
            role={role}
            chosen={isChosen(value)}
            onPress={() => onPick(value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

export function ChoiceField<V>(props: FieldProps<V> & { choices: readonly Choice<V>[] }): ReactNode {
  return (
    <Chips {...props} role="radio" isChosen={(value) => value === props.value} onPick={props.onChange} />
  );
}

export function MultiChoiceField<V>(props: FieldProps<V[]> & { choices: readonly Choice<V>[] }): ReactNode {
  const { value: chosen, onChange } = props;
  const toggle = (value: V): void =>
    onChange(chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]);
  return <Chips {...props} role="checkbox" isChosen={(value) => chosen.includes(value)} onPick={toggle} />;
}
