import { useMemo } from "react";
import { useTranslation } from "@/hooks/useTranslation";
import { removeExtension } from "@/lib/formats/fileName";
import { isBassTuning } from "@/lib/instrument/tuning";
import { parseTimeSignature } from "@/lib/score/time";
import type { Score } from "@/lib/score/types";
import { createClickGrid, findBeatGrid } from "@/lib/transcription/beatGrid";
import { type Adjustments, notateChords } from "@/lib/transcription/notateChords";
import type { DetectedChord } from "@/lib/transcription/types";
import { useAppSelector } from "@/store/hooks";
import { selectTranscriptionTuning } from "@/store/transcription/selectors";
import type { Take } from "@/store/transcription/transcriptionSlice";

/** Writes the non-empty `chords` of `take` as a score that is not in the library yet. */
export function useDraftScore(
  { fileName, click }: Take,
  chords: readonly DetectedChord[],
  adjustments: Adjustments,
): Score {
  const { t } = useTranslation();
  const tuning = useAppSelector(selectTranscriptionTuning);
  const { capo, timeSig } = useAppSelector((state) => state.transcription.setup);
  const title = removeExtension(fileName ?? "").trim() || t("transcribe.defaultScoreTitle");
  const trackName = t(`transcribe.trackNames.${isBassTuning(tuning) ? "bass" : "guitar"}`);

  const grid = useMemo(
    () =>
      click
        ? createClickGrid(chords, click)
        : findBeatGrid(chords, parseTimeSignature(timeSig).beatCount),
    [chords, click, timeSig],
  );
  return useMemo(
    () => notateChords(chords, grid, { title, trackName, tuning, capo, timeSig, ...adjustments }),
    [chords, grid, title, trackName, tuning, capo, timeSig, adjustments],
  );
}
