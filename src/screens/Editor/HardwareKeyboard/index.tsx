// React Native 0.86 has no key events for views on iOS, and on Android only behind the disabled
// `enableKeyEvents` flag. Android also omits `onKeyPress` for hardware keys. What both report is
// typed text, so keys are read from the changes to a hidden text field.
import { type ReactElement, useContext, useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { HasOverlayContext } from "@/components/ui/Overlay/OverlayHost";
import { findTypedKey } from "@/lib/editor/shortcuts";
import { useAppSelector } from "@/store/hooks";
import type { HardwareKeyboardProps } from "./types";

/** Gives Backspace something to delete. No shortcut uses this character. */
const INITIAL_TEXT = "_".repeat(200);
const MIN_TEXT_LENGTH = 20;
const MAX_TEXT_LENGTH = 2000;

function KeyCaptureField({ onKeyPress }: HardwareKeyboardProps): ReactElement {
  const [text, setText] = useState(INITIAL_TEXT);

  function handleChangeText(changedText: string): void {
    const isInRange = changedText.length > MIN_TEXT_LENGTH && changedText.length < MAX_TEXT_LENGTH;
    setText(isInRange ? changedText : INITIAL_TEXT);
    const key = findTypedKey(text, changedText);
    if (key) onKeyPress({ key });
  }

  return (
    <TextInput
      testID="key-capture-field"
      aria-hidden
      autoFocus
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      caretHidden
      contextMenuHidden
      submitBehavior="submit"
      value={text}
      onChangeText={handleChangeText}
      style={styles.field}
    />
  );
}

/** Off until the user asks, since the system cannot tell the app whether a keyboard is attached. */
export function HardwareKeyboard(props: HardwareKeyboardProps): ReactElement | null {
  const isEnabled = useAppSelector((state) => state.editorPreferences.hardwareKeyboard);
  // An overlay takes the focus away; mounting the field again afterwards takes it back.
  const isCovered = useContext(HasOverlayContext);
  return isEnabled && !isCovered ? <KeyCaptureField {...props} /> : null;
}

const styles = StyleSheet.create({
  field: { position: "absolute", width: 1, height: 1, opacity: 0 },
});
