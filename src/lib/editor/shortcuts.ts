import type { EditorAction } from "./actions";

/**
 * The keys of each action. The first types text or is Backspace, which is all that React Native
 * reports on phones. "Ctrl" also stands for Command.
 */
export const SHORTCUTS: Record<EditorAction, readonly string[]> = {
  play: [" "],
  moveLeft: ["j", "←"],
  moveRight: ["l", "→"],
  moveUp: ["i", "↑"],
  moveDown: ["k", "↓"],
  previousMeasure: ["[", "Ctrl+←"],
  nextMeasure: ["]", "Ctrl+→"],
  goToStart: ["{", "Home"],
  goToEnd: ["}", "End"],
  nextTrack: ["n"],
  erase: ["Backspace", "Delete"],
  longer: ["-"],
  shorter: ["+", "="],
  dot: ["."],
  triplet: ["/"],
  rest: ["r"],
  tie: ["t"],
  repeatBeat: ["a"],
  hammer: ["h"],
  pull: ["p"],
  slide: ["s"],
  bend: ["b"],
  vibrato: ["v"],
  palmMute: ["m"],
  dead: ["x"],
  harmonic: ["y"],
  grace: ["g"],
  secondVoice: ["w"],
  select: ["e"],
  selectLeft: ["J", "Shift+←"],
  selectRight: ["L", "Shift+→"],
  selectMeasure: ["E"],
  selectAll: ["A", "Ctrl+A"],
  copy: ["C", "Ctrl+C"],
  cut: ["X", "Ctrl+X"],
  paste: ["V", "Ctrl+V"],
  duplicate: ["d"],
  undo: ["z", "Ctrl+Z"],
  redo: ["Z", "Ctrl+Shift+Z", "Ctrl+Y"],
  insertBeat: ["f", "Insert"],
  deleteBeat: ["F"],
  insertMeasureBefore: ["("],
  insertMeasureAfter: [")"],
  deleteMeasure: ["D"],
  transposeUp: [">", "Shift+↑"],
  transposeDown: ["<", "Shift+↓"],
  fourthUp: ["u"],
  fourthDown: ["U"],
  shiftUp: ["I", "Alt+↑"],
  shiftDown: ["K", "Alt+↓"],
  loop: ["o"],
  metronome: ["q"],
  openChordFinder: ["c"],
  openBeat: ["B"],
  openMeasure: ["M"],
  openTracks: ["T"],
  openPlayback: ["P"],
};

const ARROW_SYMBOLS: Record<string, string> = {
  ArrowLeft: "←",
  ArrowRight: "→",
  ArrowUp: "↑",
  ArrowDown: "↓",
};

export const SHORTCUT_ACTIONS = Object.keys(SHORTCUTS) as EditorAction[];

/** Has the field names of a browser's KeyboardEvent. */
export interface KeyPress {
  key: string;
  ctrlKey?: boolean;
  metaKey?: boolean;
  altKey?: boolean;
  shiftKey?: boolean;
}

/** Names a key press as SHORTCUTS does. A typed character already includes Shift and AltGr. */
export function formatKeyPress({ key, ctrlKey, metaKey, altKey, shiftKey }: KeyPress): string {
  const hasControl = metaKey || (ctrlKey && !altKey);
  if (key.length === 1 && !hasControl) return key;
  const keyName = key.length === 1 ? key.toUpperCase() : (ARROW_SYMBOLS[key] ?? key);
  const parts = [hasControl && "Ctrl", altKey && "Alt", shiftKey && "Shift", keyName];
  return parts.filter(Boolean).join("+");
}

export function findShortcutAction(shortcut: string): EditorAction | undefined {
  return SHORTCUT_ACTIONS.find((action) => SHORTCUTS[action].includes(shortcut));
}

/**
 * Returns the key that changed a text field from `previousText` to `text`, wherever its caret is.
 * Returns null for a larger change, so that text pasted by the system never runs as shortcuts.
 */
export function findTypedKey(previousText: string, text: string): string | null {
  if (text.length === previousText.length - 1) return "Backspace";
  if (text.length !== previousText.length + 1) return null;
  return text.split("").find((character, index) => character !== previousText[index]) ?? null;
}
