import { createSelector } from "@reduxjs/toolkit";
import { sortEntries } from "@/lib/library/query";
import type { RootState } from "@/store/types";

export const selectSortedEntries = createSelector(
  [
    (state: RootState) => state.library.entriesById,
    (state: RootState) => state.editorPreferences.librarySortOrder,
  ],
  (entriesById, sortOrder) => sortEntries(Object.values(entriesById), sortOrder),
);
