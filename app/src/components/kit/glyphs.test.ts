import library from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import glyphs from './glyphs.json';

test('each glyph has the code point that the icon font gives its name', () => {
  expect(library).toMatchObject(glyphs);
});
