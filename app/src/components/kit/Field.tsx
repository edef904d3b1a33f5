import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { fieldBox, fieldText } from './fieldLook';

const styles = StyleSheet.create({
  input: { outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 88, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});

type TextFieldProps = FieldProps<string> & Omit<TextInputProps, 'value' | 'onChange' | 'style'>;

export function Field({ label, value, onChange, error, hint, ...input }: TextFieldProps): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <TextInput
        {...input}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        placeholderTextColor={palette.muted}
        style={[
          styles.input,
          fieldBox(palette, { focused, invalid: Boolean(error) }),
          fieldText(palette),
          input.multiline && styles.multiline,
        ]}
      />
    </FieldFrame>
  );
}
