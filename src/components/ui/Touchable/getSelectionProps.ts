import { Platform } from "react-native";

/** Phones announce a chosen button as "selected"; ARIA allows only "pressed" on a button. */
export function getSelectionProps(selected: boolean | undefined): Record<string, boolean> {
  if (selected === undefined) return {};
  return Platform.OS === "web" ? { "aria-pressed": selected } : { "aria-selected": selected };
}
