import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Score } from "@/lib/score/types";
import { librarySlice } from "@/store/library/librarySlice";
import { resetUserData } from "@/store/persistence/actions";

interface EditorState {
  score: Score | null;
  hasUnsavedEdits: boolean;
}

const initialState: EditorState = { score: null, hasUnsavedEdits: false };

export const editorSlice = createSlice({
  name: "editor",
  initialState,
  reducers: {
    setOpenScore: (_state, action: PayloadAction<Score | null>): EditorState => ({
      score: action.payload,
      hasUnsavedEdits: false,
    }),
    commitEdit: (_state, action: PayloadAction<Score>): EditorState => ({
      score: action.payload,
      hasUnsavedEdits: true,
    }),
    markEditsSaved(state) {
      state.hasUnsavedEdits = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(resetUserData, () => initialState)
      .addCase(librarySlice.actions.removeLibraryEntry, (state, { payload: scoreId }) =>
        state.score?.id === scoreId ? initialState : state,
      ),
});

export const { setOpenScore, commitEdit, markEditsSaved } = editorSlice.actions;
