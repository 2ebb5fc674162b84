import { findShortcutAction, findTypedKey, formatKeyPress, SHORTCUTS } from "../shortcuts";

test("no key has two actions", () => {
  const keys = Object.values(SHORTCUTS).flat();
  expect(new Set(keys).size).toBe(keys.length);
});

test("every action has a key that phones report", () => {
  for (const [firstKey] of Object.values(SHORTCUTS)) expect(firstKey).toMatch(/^(.|Backspace)$/);
});

test.each([
  [{ key: "z", metaKey: true }, "undo"],
  [{ key: "Z", ctrlKey: true, shiftKey: true }, "redo"],
  [{ key: "ArrowRight", shiftKey: true }, "selectRight"],
  [{ key: "[", ctrlKey: true, altKey: true }, "previousMeasure"],
  [{ key: "r", ctrlKey: true }, undefined],
])("%j runs %s", (keyPress, expected) => {
  expect(findShortcutAction(formatKeyPress(keyPress))).toBe(expected);
});

test.each([
  ["___", "___5", "5"],
  ["__5", "_h_5", "h"],
  ["__5", "__55", "5"],
  ["__5", "__", "Backspace"],
  ["___", "___pasted", null],
])("the change from %s to %s is the key %s", (previousText, text, expected) => {
  expect(findTypedKey(previousText, text)).toBe(expected);
});
