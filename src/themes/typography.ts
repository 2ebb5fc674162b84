import type { TextStyle } from "react-native";

// Each weight is a family of its own: Android cannot choose a loaded font by `fontWeight`.
export const FONTS = {
  regular: "Inter-Regular",
  semibold: "Inter-SemiBold",
  bold: "Inter-Bold",
  mono: "JetBrainsMono-Medium",
} as const;

export const TEXT_VARIANTS = {
  /** For what is read from a metre away. */
  display: { fontFamily: FONTS.bold, fontSize: 72, letterSpacing: -2 },
  pageTitle: { fontFamily: FONTS.bold, fontSize: 34, letterSpacing: -0.5 },
  headline: { fontFamily: FONTS.bold, fontSize: 24, letterSpacing: -0.3 },
  title: { fontFamily: FONTS.semibold, fontSize: 17 },
  cardTitle: { fontFamily: FONTS.semibold, fontSize: 16 },
  label: { fontFamily: FONTS.regular, fontSize: 15 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  button: { fontFamily: FONTS.semibold, fontSize: 14 },
  description: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 12 },
  badge: {
    fontFamily: FONTS.semibold,
    fontSize: 10,
    letterSpacing: 0.4,
    textTransform: "uppercase",
  },
  mono: { fontFamily: FONTS.mono, fontSize: 13 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
