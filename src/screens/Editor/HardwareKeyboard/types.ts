import type { KeyPress } from "@/lib/editor/shortcuts";

export interface HardwareKeyboardProps {
  /** Returns whether the key did something. */
  onKeyPress: (keyPress: KeyPress) => boolean;
}
