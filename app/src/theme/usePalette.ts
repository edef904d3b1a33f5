import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Palette, PALETTES } from './palettes';

export const PaletteContext = createContext<Palette>(PALETTES.blue.light);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Makes a hook that gives a component its styles, built once for each palette. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const built = new Map<Palette, T>();
  const stylesFor = (palette: Palette): T => {
    const styles = built.get(palette) ?? StyleSheet.create(build(palette));
    built.set(palette, styles);
    return styles;
  };
  return function useStyles(): T {
    return stylesFor(usePalette());
  };
}
