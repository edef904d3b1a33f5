import type { AnswerGroup } from '@attendance/core/rules';

export const ACCENTS = ['blue', 'red', 'pink'] as const;
export type Accent = (typeof ACCENTS)[number];

/** A colour in its three uses: `fill` under white text, `ink` as text on a card, `wash` as a ground for ink. */
export interface Shades {
  fill: string;
  ink: string;
  wash: string;
}

export type Tone = AnswerGroup | 'accent';

export interface Palette extends Record<Tone, Shades> {
  dark: boolean;
  band: readonly [string, string];
  page: string;
  card: string;
  inset: string;
  text: string;
  muted: string;
  onFill: string;
  outline: string;
  hairline: string;
  scrim: string;
  toast: string;
  unread: string;
  shadow: string;
}

type Hue = readonly [fill: string, lightWash: string, darkInk: string, darkWash: string];

const HUES = {
  blue: ['#1565C0', '#E7F0FB', '#90CAF9', '#16293D'],
  red: ['#C01A1F', '#FBEAEA', '#FF9E96', '#3A1C1C'],
  pink: ['#C2185B', '#FCEAF1', '#F8A1C0', '#3A1A27'],
  in: ['#2E7D32', '#EEF7EE', '#8FD694', '#1A2E1C'],
  unsure: ['#A85400', '#FFF4E5', '#FFBE6B', '#352614'],
  out: ['#C62828', '#FDEEEE', '#FF9E96', '#3A1C1C'],
  none: ['#616161', '#EEEEEE', '#C4C4C4', '#2E2E2E'],
} as const satisfies Record<string, Hue>;

const BANDS = {
  blue: ['#1976D2', '#0D47A1'],
  red: ['#BE0127', '#681E14'],
  pink: ['#D81B60', '#880E4F'],
} as const;

const LIGHT = {
  page: '#F5F5F5',
  card: '#FFFFFF',
  inset: '#F5F5F5',
  text: '#1A1A1A',
  muted: '#666666',
  hairline: '#E6E6E6',
  toast: '#262626',
};

const DARK: typeof LIGHT = {
  page: '#121212',
  card: '#1E1E1E',
  inset: '#2A2A2A',
  text: '#F2F2F2',
  muted: '#B0B0B0',
  hairline: '#333333',
  toast: '#3A3A3A',
};

function buildPalette(accent: Accent, dark: boolean): Palette {
  const shades = ([fill, lightWash, darkInk, darkWash]: Hue): Shades =>
    dark ? { fill, ink: darkInk, wash: darkWash } : { fill, ink: fill, wash: lightWash };
  return {
    ...(dark ? DARK : LIGHT),
    dark,
    band: BANDS[accent],
    accent: shades(HUES[accent]),
    in: shades(HUES.in),
    unsure: shades(HUES.unsure),
    out: shades(HUES.out),
    none: shades(HUES.none),
    onFill: '#FFFFFF',
    outline: '#8A8A8A',
    unread: '#FFD54F',
    scrim: 'rgba(0, 0, 0, 0.5)',
    shadow: '0 2px 8px rgba(0, 0, 0, 0.08)',
  };
}

const both = (accent: Accent): Record<'light' | 'dark', Palette> => ({
  light: buildPalette(accent, false),
  dark: buildPalette(accent, true),
});

export const PALETTES = { blue: both('blue'), red: both('red'), pink: both('pink') };
