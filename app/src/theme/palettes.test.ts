import { PALETTES } from './palettes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast([ink, ground]) {
  const [darker, lighter] = [luminance(ink), luminance(ground)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const all = Object.entries(PALETTES).flatMap(([accent, modes]) =>
  Object.entries(modes).map(([mode, palette]) => [`${accent}, ${mode}`, palette]),
);

test.each(all)('text keeps a contrast of 4.5 in %s', (_, palette) => {
  const tones = [palette.accent, palette.in, palette.unsure, palette.out, palette.none];
  const grounds = [palette.page, palette.card, palette.inset];
  const pairs = [
    ...[palette.text, palette.muted, ...tones.map((tone) => tone.ink)].flatMap((ink) =>
      grounds.map((ground) => [ink, ground]),
    ),
    ...tones.flatMap((tone) => [
      [tone.ink, tone.wash],
      [palette.text, tone.wash],
      [palette.accent.ink, tone.wash],
      [palette.onFill, tone.fill],
    ]),
    ...[...palette.band, palette.toast].map((ground) => [palette.onFill, ground]),
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
