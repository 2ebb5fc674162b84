import { DRUM_PITCHES_BY_DIGIT } from "@/lib/editor/drumPads";
import { enterDigit, enterDrum } from "@/lib/editor/entry";
import { findShortcutAction, formatKeyPress, type KeyPress } from "@/lib/editor/shortcuts";
import { selectIsDrumTrack } from "@/store/editor/selectors";
import { useAppSelector } from "@/store/hooks";
import type { ActionHandler } from "./types";
import { useRunCommand } from "./useRunCommand";

/** Returns a function that runs the shortcut of a key press, and returns whether it has one. */
export function useShortcuts(runAction: ActionHandler): (keyPress: KeyPress) => boolean {
  const runCommand = useRunCommand();
  const isDrumTrack = useAppSelector(selectIsDrumTrack);

  function typeDigit(digit: number): void {
    void runCommand((session) =>
      isDrumTrack
        ? enterDrum(session, DRUM_PITCHES_BY_DIGIT[digit])
        : enterDigit(session, digit, Date.now()),
    );
  }

  return (keyPress) => {
    const shortcut = formatKeyPress(keyPress);
    const isDigit = /^\d$/.test(shortcut);
    const action = findShortcutAction(shortcut);
    if (isDigit) typeDigit(Number(shortcut));
    if (action) runAction(action);
    return isDigit || action !== undefined;
  };
}
