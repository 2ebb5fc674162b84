export const RADII = { badge: 6, row: 14, card: 16, tile: 20, sheet: 28, pill: 999 };

export const SPACING = { page: 16, card: 16, cardGap: 12, controlGap: 8 };

export const MIN_TARGET_SIZE = 44;
export const HEADER_HEIGHT = 52;

/** A single column of content is no wider than this. */
export const MAX_COLUMN_WIDTH = 680;
export const TWO_COLUMN_MIN_WIDTH = 700;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.35;
