export const RADIUS = { inset: 8, card: 12, sheet: 20, round: 999 } as const;

/** The smallest thing that a thumb can hit. */
export const TOUCH_SIZE = 44;

export const CONTROL_HEIGHT = 56;

/** On a wide window the app is a centred column. */
export const COLUMN_WIDTH = 560;

/** The top band, without the status bar. */
export const BAND_HEIGHT = 64;
