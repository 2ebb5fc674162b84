import type { PressableProps } from "react-native";

/** On phones the system's keyboard access presses a control of any role. */
export function getSpaceKeyProps(_props: PressableProps): object {
  return {};
}
