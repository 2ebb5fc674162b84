import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { VIEW_MODES } from "@/lib/engraving/viewMode";
import { LIBRARY_SORT_ORDERS } from "@/lib/library/query";
import { defineStoredKind } from "@/store/persistence/storedKind";

export const MIN_ZOOM_PERCENT = 60;
export const MAX_ZOOM_PERCENT = 200;

const preferencesSchema = z.object({
  viewMode: z.enum(VIEW_MODES),
  zoomPercent: z.int().min(MIN_ZOOM_PERCENT).max(MAX_ZOOM_PERCENT),
  showNeck: z.boolean(),
  metronome: z.boolean(),
  countIn: z.boolean(),
  hardwareKeyboard: z.boolean(),
  librarySortOrder: z.enum(LIBRARY_SORT_ORDERS),
});

type EditorPreferences = z.infer<typeof preferencesSchema>;

const initialState: EditorPreferences = {
  viewMode: "both",
  zoomPercent: 100,
  showNeck: false,
  metronome: false,
  countIn: false,
  hardwareKeyboard: false,
  librarySortOrder: "edited",
};

export const preferencesSlice = createSlice({
  name: "editorPreferences",
  initialState,
  reducers: {
    updateEditorPreferences(state, action: PayloadAction<Partial<EditorPreferences>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateEditorPreferences } = preferencesSlice.actions;

export const preferencesKind = defineStoredKind({
  slice: preferencesSlice,
  schema: preferencesSchema,
  mergeState: (current) => current,
  // Zoom, view and keyboard suit one screen, not the device that a backup is restored on.
  isDeviceLocal: true,
});
