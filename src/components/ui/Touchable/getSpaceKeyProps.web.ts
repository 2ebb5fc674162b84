import type { KeyboardEvent } from "react";
import type { PressableProps } from "react-native";

function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== " ") return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** react-native-web lets Space press a button, but not a switch, a checkbox or a tab. */
export function getSpaceKeyProps({ role = "button" }: PressableProps): object {
  return role === "button" ? {} : { onKeyDown: clickOnSpace };
}
