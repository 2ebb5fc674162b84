import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { type Colors, COLORS_BY_SCHEME, type ColorScheme } from "./colors";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: COLORS_BY_SCHEME[scheme] };
}

/** Creates a hook that returns the style sheet for the current colour scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const { scheme, colors } = useTheme();
    stylesByScheme[scheme] ??= StyleSheet.create(defineStyles(colors));
    return stylesByScheme[scheme];
  };
}
