import { Platform, type ViewProps } from "react-native";

/** Hides a view from screen readers and, in the browser, from the Tab key. */
export function getInertProps(isInert: boolean): ViewProps & { inert?: boolean } {
  if (!isInert) return {};
  return Platform.OS === "web" ? { "aria-hidden": true, inert: true } : { "aria-hidden": true };
}
