import { installationKind, installationSlice } from "./analytics/installationSlice";
import { chordsReducers, chordsStoredKinds } from "./chords";
import { drillsReducers, drillsStoredKinds } from "./drills";
import { editorReducers, editorStoredKinds } from "./editor";
import { fretboardReducers, fretboardStoredKinds } from "./fretboard";
import { journalReducers, journalStoredKinds } from "./journal";
import { librarySlice } from "./library/librarySlice";
import { metronomeReducers, metronomeStoredKinds } from "./metronome";
import { storageStatusSlice } from "./persistence/storageStatusSlice";
import type { StoredKind } from "./persistence/storedKind";
import { practiceReducers, practiceStoredKinds } from "./practice";
import { proKind, proSlice } from "./pro/proSlice";
import { settingsKind, settingsSlice } from "./settings/settingsSlice";
import { stemsReducers, stemsStoredKinds } from "./stems";
import { transcriptionReducers, transcriptionStoredKinds } from "./transcription";
import { tuningsReducers, tuningsStoredKinds } from "./tunings";

/** Every slice of the root state, each under its own name. */
export const SLICE_REDUCERS = {
  settings: settingsSlice.reducer,
  installation: installationSlice.reducer,
  pro: proSlice.reducer,
  storageStatus: storageStatusSlice.reducer,
  library: librarySlice.reducer,
  ...tuningsReducers,
  ...editorReducers,
  ...chordsReducers,
  ...fretboardReducers,
  ...metronomeReducers,
  ...drillsReducers,
  ...practiceReducers,
  ...journalReducers,
  ...transcriptionReducers,
  ...stemsReducers,
};

/** The slices that are stored. Scores are stored apart, by ScoreRepository. */
export const STORED_KINDS: readonly StoredKind[] = [
  settingsKind,
  installationKind,
  proKind,
  ...tuningsStoredKinds,
  ...editorStoredKinds,
  ...chordsStoredKinds,
  ...fretboardStoredKinds,
  ...metronomeStoredKinds,
  ...drillsStoredKinds,
  ...practiceStoredKinds,
  ...journalStoredKinds,
  ...transcriptionStoredKinds,
  ...stemsStoredKinds,
];
