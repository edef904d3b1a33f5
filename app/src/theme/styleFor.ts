import { StyleSheet, type TextStyle } from 'react-native';

/** A style that depends on one of a few values. On the web, an inline style would be compiled at every draw. */
export function styleFor<Value, Style extends TextStyle>(
  build: (value: Value) => Style,
): (value: Value) => Style {
  const built = new Map<Value, Style>();
  return (value) => {
    const style = built.get(value) ?? StyleSheet.create({ style: build(value) }).style;
    built.set(value, style);
    return style;
  };
}
