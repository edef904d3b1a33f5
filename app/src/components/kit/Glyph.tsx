import font from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';
import createIconSet from '@expo/vector-icons/createIconSet';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import glyphs from './glyphs.json';

export type GlyphName = keyof typeof glyphs;

// Only the names that the app uses: the library's own map has 7,000.
const MaterialIcon = createIconSet(glyphs, 'material-community', font);

/** Decoration: the control or text beside it carries the name. The box keeps its size while the font loads. */
export const Glyph = memo(function Glyph({
  name,
  color,
  size = 20,
}: {
  name: GlyphName;
  color: string;
  size?: number;
}): ReactNode {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcon name={name} color={color} size={size} style={{ lineHeight: size }} />
    </View>
  );
});
