/** Few distinct widths, because the screen needs one path for each. */
export const STROKE_WIDTHS = { thin: 1, stem: 1.5, thick: 4 };
