import type { TextStyle } from 'react-native';
import { fontFamily } from '../platform/fonts';
import type { FontName } from './fontFiles';

const face = (font: FontName, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily: fontFamily(font),
  fontSize,
  lineHeight,
});

export const TYPE_SCALE = {
  figure: face('InterBold', 24, 30),
  title: face('InterBold', 20, 26),
  heading: face('InterBold', 16, 22),
  name: face('InterSemiBold', 16, 22),
  body: face('InterRegular', 16, 22),
  label: face('InterSemiBold', 14, 20),
  detail: face('InterRegular', 14, 20),
  tag: face('InterSemiBold', 12, 16),
  caption: face('InterRegular', 12, 16),
};
