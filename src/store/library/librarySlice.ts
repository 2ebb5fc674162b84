import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { LibraryEntry } from "@/services/storage/scoreRepository";
import { resetUserData } from "@/store/persistence/actions";

interface LibraryState {
  status: "unloaded" | "loaded" | "failed";
  entriesById: Record<string, LibraryEntry>;
  /** Scores whose entry and body are both corrupt. Their records are left untouched. */
  unreadableCount: number;
}

const initialState: LibraryState = { status: "unloaded", entriesById: {}, unreadableCount: 0 };

export const librarySlice = createSlice({
  name: "library",
  initialState,
  reducers: {
    setLibraryEntries: (
      _state,
      { payload }: PayloadAction<{ entries: LibraryEntry[]; unreadableCount: number }>,
    ): LibraryState => ({
      status: "loaded",
      entriesById: Object.fromEntries(payload.entries.map((entry) => [entry.id, entry])),
      unreadableCount: payload.unreadableCount,
    }),
    markLibraryFailed(state) {
      state.status = "failed";
    },
    upsertLibraryEntry(state, { payload: entry }: PayloadAction<LibraryEntry>) {
      state.entriesById[entry.id] = entry;
    },
    removeLibraryEntry(state, { payload: scoreId }: PayloadAction<string>) {
      delete state.entriesById[scoreId];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(resetUserData, (): LibraryState => ({ ...initialState, status: "loaded" })),
});
