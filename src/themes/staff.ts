import type { Ink } from "@/lib/engraving/drawCommands";
import {
  applyOpacity,
  CATEGORY_COLORS,
  COLORS_BY_SCHEME,
  type ColorScheme,
  LAYER_COLORS,
} from "./colors";

export type InkColors = Record<Ink, string>;

interface StaffColors {
  inks: InkColors;
  cursor: string;
  cursorTint: string;
  selectionTint: string;
  loopTint: string;
  overfullTint: string;
  playhead: string;
}

function createStaffColors(scheme: ColorScheme): StaffColors {
  const colors = COLORS_BY_SCHEME[scheme];
  const cursor = scheme === "light" ? CATEGORY_COLORS.notes : LAYER_COLORS.sky;
  return {
    inks: {
      main: colors.text,
      secondary: colors.textSecondary,
      line: colors.line,
      error: colors.dangerText,
      background: colors.page,
    },
    cursor,
    cursorTint: applyOpacity(cursor, 0.13),
    selectionTint: applyOpacity(cursor, 0.22),
    loopTint: applyOpacity(LAYER_COLORS.gold, 0.16),
    overfullTint: applyOpacity(colors.dangerText, 0.12),
    playhead: colors.successText,
  };
}

export const STAFF_COLORS_BY_SCHEME = {
  light: createStaffColors("light"),
  dark: createStaffColors("dark"),
};
