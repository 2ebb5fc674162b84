import { applyOpacity, CATEGORY_COLORS } from "./colors";

/** Tints behind main text, for days below the goal. A day that meets it uses `successFill`. */
export const CALENDAR_TINTS = {
  started: applyOpacity(CATEGORY_COLORS.scales, 0.24),
  half: applyOpacity(CATEGORY_COLORS.scales, 0.46),
};
