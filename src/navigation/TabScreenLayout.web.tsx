import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

/** A browser stacks inactive tabs behind the active one, where the Tab key would still reach them. */
export function TabScreenLayout({ children }: { children: ReactElement }): ReactElement {
  const isFocused = useIsFocused();
  return <View style={[styles.screen, !isFocused && styles.inactive]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // Unlike `display: "none"`, this keeps the tab's layout for its next visit.
  inactive: { contentVisibility: "hidden" } as ViewStyle,
});
