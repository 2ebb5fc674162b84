const sharedColors = {
  /** Solid fills for right and wrong; both carry `onStatusFill` labels. */
  successFill: "#15803d",
  dangerFill: "#b91c1c",
  onStatusFill: "#ffffff",
  switchOn: "#34c759",
  switchThumb: "#ffffff",
  /** The label and rim of anything filled with one of LAYER_COLORS. */
  onLayer: "#1c1917",
  layerRim: "rgba(0,0,0,0.15)",
  sheetScrim: "rgba(0,0,0,0.45)",
  menuScrim: "rgba(0,0,0,0.25)",
};

const lightColors = {
  ...sharedColors,
  page: "#ffffff",
  card: "#ffffff",
  recessed: "#f4f4f5",
  sheet: "#fafaf9",
  raised: "#ffffff",
  tabBar: "#fafafa",
  text: "#1c1917",
  textSecondary: "#6b645f",
  cardOutline: "rgba(0,0,0,0.09)",
  controlOutline: "#d6d3d1",
  primary: "#1c1917",
  onPrimary: "#ffffff",
  selected: "#000000",
  onSelected: "#ffffff",
  resting: "rgba(0,0,0,0.06)",
  successText: "#15803d",
  warningText: "#9a4a07",
  dangerText: "#b91c1c",
  dangerTint: "#fef2f2",
  /** Strings, frets, diagram lines and chart axes. */
  line: "#8a847f",
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  ...sharedColors,
  page: "#000000",
  card: "#1a1a1a",
  recessed: "#242424",
  sheet: "#1a1a1a",
  raised: "#48484a",
  tabBar: "#111111",
  text: "#f9fafb",
  textSecondary: "#9ca3af",
  cardOutline: "rgba(255,255,255,0.08)",
  controlOutline: "#4b5563",
  primary: "#e5e7eb",
  onPrimary: "#1c1917",
  selected: "#ffffff",
  onSelected: "#000000",
  resting: "rgba(255,255,255,0.08)",
  successText: "#4ade80",
  warningText: "#fbbf24",
  dangerText: "#f87171",
  dangerTint: "#2a1414",
  line: "#6b7280",
};

export const COLORS_BY_SCHEME = { light: lightColors, dark: darkColors };
export type ColorScheme = keyof typeof COLORS_BY_SCHEME;

/** Fills for notes on a neck. New layers take the first three. */
export const LAYER_COLORS = {
  pink: "#ff69b6",
  turquoise: "#40e0d0",
  gold: "#ffd700",
  red: "#ff4d4d",
  orange: "#ff8c00",
  lime: "#84cc16",
  green: "#10b981",
  sky: "#00bfff",
  blue: "#0ea5e9",
  violet: "#a78bfa",
};

/** Used as tints behind main text, never as text themselves. */
export const CATEGORY_COLORS = {
  notes: "#007aff",
  intervals: "#5856d6",
  chords: "#ff9500",
  scales: "#34c759",
  harmony: "#ff3b30",
};

export const SHADOWS = {
  card: "0 1px 4px rgba(0,0,0,0.05)",
  floating: "0 4px 16px rgba(0,0,0,0.12)",
  lifted: "0 10px 24px rgba(0,0,0,0.28)",
};

/** Adds an alpha channel to a six-digit hex colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, "0");
}
