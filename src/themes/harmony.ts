import { CATEGORY_COLORS } from "./colors";

/** Tints for the harmonic functions of the chords in a key. */
export const FUNCTION_COLORS = {
  tonic: CATEGORY_COLORS.notes,
  subdominant: CATEGORY_COLORS.scales,
  dominant: CATEGORY_COLORS.chords,
};
