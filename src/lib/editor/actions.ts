import { getNote } from "@/lib/score/edits/notes";
import { getBeat } from "@/lib/score/edits/voices";
import type { Score } from "@/lib/score/types";
import { duplicateMeasures } from "./clipboard";
import {
  moveByMeasures,
  moveByStrings,
  moveCursor,
  moveLeft,
  moveRight,
  selectAll,
  selectMeasures,
  toggleSelecting,
  toggleVoice,
} from "./cursor";
import {
  deleteTargetBeats,
  enterRest,
  eraseAtCursor,
  insertRest,
  repeatBeat,
  toggleTie,
} from "./entry";
import {
  isMarkActive,
  isNoteMark,
  shiftString,
  stepDuration,
  toggleDot,
  toggleGrace,
  toggleMark,
  toggleTriplet,
  transposeTarget,
} from "./marks";
import {
  type CommandResult,
  type EditorCommand,
  type EditSession,
  getTargetRange,
} from "./session";
import { insertMeasure, selectTrack } from "./structure";

const FOURTH_SEMITONES = 5;

/** Widens the selection to its bar lines. The next tap extends it. */
function selectTargetMeasures(session: EditSession): CommandResult {
  const { start, end } = getTargetRange(session);
  return { ...selectMeasures(session, start.measureIndex, end.measureIndex), isSelecting: true };
}

/** The actions that are one pure command each. */
export const COMMANDS_BY_ACTION = {
  moveLeft: (session) => moveLeft(session),
  moveRight: (session) => moveRight(session),
  moveUp: (session) => moveByStrings(session, -1),
  moveDown: (session) => moveByStrings(session, 1),
  previousMeasure: (session) => moveByMeasures(session, -1),
  nextMeasure: (session) => moveByMeasures(session, 1),
  goToEnd: (session) => moveCursor(session, { measureIndex: Infinity, beatIndex: Infinity }),
  nextTrack: (session) =>
    selectTrack(session, (session.cursor.trackIndex + 1) % session.score.tracks.length),
  longer: (session) => stepDuration(session, -1),
  shorter: (session) => stepDuration(session, 1),
  dot: toggleDot,
  triplet: toggleTriplet,
  rest: enterRest,
  tie: toggleTie,
  repeatBeat,
  erase: eraseAtCursor,
  hammer: (session) => toggleMark(session, "hammer"),
  pull: (session) => toggleMark(session, "pull"),
  slide: (session) => toggleMark(session, "slide"),
  bend: (session) => toggleMark(session, "bend"),
  vibrato: (session) => toggleMark(session, "vibrato"),
  palmMute: (session) => toggleMark(session, "palmMute"),
  dead: (session) => toggleMark(session, "dead"),
  harmonic: (session) => toggleMark(session, "harmonic"),
  grace: toggleGrace,
  secondVoice: toggleVoice,
  select: toggleSelecting,
  selectLeft: (session) => moveLeft(session, true),
  selectRight: (session) => moveRight(session, true),
  selectMeasure: selectTargetMeasures,
  selectAll,
  duplicate: duplicateMeasures,
  insertBeat: insertRest,
  deleteBeat: deleteTargetBeats,
  insertMeasureBefore: (session) => insertMeasure(session, "before"),
  insertMeasureAfter: (session) => insertMeasure(session, "after"),
  transposeUp: (session, tunings) => transposeTarget(session, 1, tunings),
  transposeDown: (session, tunings) => transposeTarget(session, -1, tunings),
  fourthUp: (session, tunings) => transposeTarget(session, FOURTH_SEMITONES, tunings),
  fourthDown: (session, tunings) => transposeTarget(session, -FOURTH_SEMITONES, tunings),
  shiftUp: (session, tunings) => shiftString(session, -1, tunings),
  shiftDown: (session, tunings) => shiftString(session, 1, tunings),
} satisfies Record<string, EditorCommand>;

type CommandAction = keyof typeof COMMANDS_BY_ACTION;

/** The actions that need the screen: history, the clipboard, dialogs, playback or navigation. */
export type ScreenAction =
  | "undo"
  | "redo"
  | "copy"
  | "cut"
  | "paste"
  | "deleteMeasure"
  | "play"
  | "goToStart"
  | "loop"
  | "metronome"
  | "openChordFinder"
  | "openBeat"
  | "openMeasure"
  | "openTracks"
  | "openPlayback";

/** Something that a key on the screen or on a hardware keyboard does. */
export type EditorAction = CommandAction | ScreenAction;

export function isCommandAction(action: EditorAction): action is CommandAction {
  return action in COMMANDS_BY_ACTION;
}

/** Returns whether a toggle is on at the cursor, or undefined if `action` is not a toggle. */
export function isActionActive(
  action: EditorAction,
  score: Score,
  { cursor, anchor, rhythm }: Omit<EditSession, "score">,
): boolean | undefined {
  if (isNoteMark(action)) return isMarkActive({ score, cursor, anchor: null }, action);
  switch (action) {
    case "tie":
      return getNote(score, cursor)?.tieFromPrev ?? false;
    case "grace":
      return getBeat(score, cursor)?.grace ?? false;
    case "dot":
      return rhythm.dotted;
    case "triplet":
      return rhythm.tuplet !== undefined;
    case "secondVoice":
      return cursor.voiceIndex === 1;
    case "select":
      return anchor !== null;
    default:
      return undefined;
  }
}
