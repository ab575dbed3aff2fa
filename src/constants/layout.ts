export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
export const FIELD_HEIGHT = 46;
export const TILE_RADIUS = 12;
export const CARD_RADIUS = 24;
export const SHEET_RADIUS = 26;
export const SHEET_PADDING = 20;

/** Both exclude the status bar. */
export const HEADER_HEIGHT = 56;
export const EDITOR_BAR_HEIGHT = 100;

export const READOUT_HEIGHT = 32;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.3;
export const BACKDROP_OPACITY = 0.36;

/** From this window width, sheets are side panels. */
export const WIDE_LAYOUT_MIN_WIDTH = 700;

export const SHADOWS = {
  card: "0px 2px 12px rgba(0, 0, 0, 0.06)",
  floating: "0px 3px 14px rgba(0, 0, 0, 0.12)",
  raised: "0px 2px 6px rgba(0, 0, 0, 0.28)",
  sheet: "0px -2px 22px rgba(0, 0, 0, 0.14)",
} as const;
