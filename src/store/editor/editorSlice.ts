import { createSlice, type Draft, original, type PayloadAction } from "@reduxjs/toolkit";
import type { Clip } from "@/lib/editor/clipboard";
import { type EditSession, INITIAL_RHYTHM } from "@/lib/editor/session";
import type { Score } from "@/lib/score/types";
import { librarySlice } from "@/store/library/librarySlice";
import { resetUserData } from "@/store/persistence/actions";
import { tuningsSlice } from "@/store/tunings/tuningsSlice";

/** Scores share whatever an edit leaves unchanged, so a step costs little memory. */
const MAX_UNDO_STEP_COUNT = 1000;

interface UndoStep extends Pick<EditSession, "score" | "cursor"> {
  /** Where the cursor goes when the step is taken in the other direction. */
  reverseCursor: EditSession["cursor"];
}

interface EditorState extends Omit<EditSession, "score"> {
  score: Score | null;
  hasUnsavedEdits: boolean;
  undoSteps: UndoStep[];
  redoSteps: UndoStep[];
  undoGroup: string | undefined;
  /** Outlives the open score, so that music can be pasted into another. */
  clipboard: Clip | null;
}

interface SessionUpdate {
  session: EditSession;
  undoGroup?: string;
  updatedAt: string;
}

interface HistoryMove {
  direction: "undo" | "redo";
  updatedAt: string;
}

const initialState: EditorState = {
  score: null,
  hasUnsavedEdits: false,
  cursor: { trackIndex: 0, measureIndex: 0, voiceIndex: 0, beatIndex: 0, string: 1 },
  anchor: null,
  isSelecting: false,
  rhythm: INITIAL_RHYTHM,
  hasWritten: false,
  pendingDigit: null,
  undoSteps: [],
  redoSteps: [],
  undoGroup: undefined,
  clipboard: null,
};

/** Reducers work on the plain state: drafting a score and its history would slow every key press. */
function getPlainState(draft: Draft<EditorState>): EditorState {
  return original(draft) ?? draft;
}

/** Clears the history if Undo or Redo could return the score to a tuning that it no longer uses. */
function clearHistoryInTuning(state: EditorState, tuningId: string): EditorState {
  if (state.score?.tuningId === tuningId) return state;
  const steps = [...state.undoSteps, ...state.redoSteps];
  if (!steps.some((step) => step.score.tuningId === tuningId)) return state;
  return { ...state, undoSteps: [], redoSteps: [], undoGroup: undefined };
}

export const editorSlice = createSlice({
  name: "editor",
  initialState,
  reducers: {
    setOpenScore: (draft, { payload: score }: PayloadAction<Score | null>): EditorState => ({
      ...initialState,
      score,
      cursor: { ...initialState.cursor, string: score?.tracks[0].stringCount ?? 1 },
      clipboard: getPlainState(draft).clipboard,
    }),

    updateSession(draft, { payload }: PayloadAction<SessionUpdate>): EditorState {
      const state = getPlainState(draft);
      const { session, undoGroup, updatedAt } = payload;
      if (state.score?.id !== session.score.id) return state;
      const continuesGroup = undoGroup !== undefined && undoGroup === state.undoGroup;
      if (session.score === state.score) {
        return { ...state, ...session, undoGroup: continuesGroup ? undoGroup : undefined };
      }

      const step = { score: state.score, cursor: state.cursor, reverseCursor: session.cursor };
      const undoSteps = continuesGroup ? state.undoSteps : [...state.undoSteps, step];
      return {
        ...state,
        ...session,
        score: { ...session.score, updatedAt },
        hasUnsavedEdits: true,
        undoSteps: undoSteps.slice(-MAX_UNDO_STEP_COUNT),
        redoSteps: [],
        undoGroup,
      };
    },

    moveInHistory(draft, { payload }: PayloadAction<HistoryMove>): EditorState {
      const state = getPlainState(draft);
      const [sourceKey, targetKey] =
        payload.direction === "undo"
          ? (["undoSteps", "redoSteps"] as const)
          : (["redoSteps", "undoSteps"] as const);
      const step = state[sourceKey].at(-1);
      if (!step || !state.score) return state;
      const inverse = {
        score: state.score,
        cursor: step.reverseCursor,
        reverseCursor: step.cursor,
      };
      return {
        ...initialState,
        score: { ...step.score, updatedAt: payload.updatedAt },
        hasUnsavedEdits: true,
        cursor: step.cursor,
        rhythm: state.rhythm,
        clipboard: state.clipboard,
        [sourceKey]: state[sourceKey].slice(0, -1),
        [targetKey]: [...state[targetKey], inverse],
      };
    },

    setClipboard: (draft, { payload: clipboard }: PayloadAction<Clip>): EditorState => ({
      ...getPlainState(draft),
      clipboard,
    }),

    markEditsSaved(state) {
      state.hasUnsavedEdits = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(resetUserData, () => initialState)
      .addCase(tuningsSlice.actions.updateCustomTuning, (draft, { payload: tuning }) =>
        clearHistoryInTuning(getPlainState(draft), tuning.id),
      )
      .addCase(tuningsSlice.actions.removeCustomTuning, (draft, { payload: tuningId }) =>
        clearHistoryInTuning(getPlainState(draft), tuningId),
      )
      .addCase(librarySlice.actions.removeLibraryEntry, (state, { payload: scoreId }) =>
        state.score?.id === scoreId ? initialState : state,
      ),
});

export const { setOpenScore, updateSession, moveInHistory, setClipboard, markEditsSaved } =
  editorSlice.actions;
