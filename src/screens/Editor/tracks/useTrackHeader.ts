import { shallowEqual } from "react-redux";
import { useSetting } from "@/hooks/useSetting";
import { formatPitchClass } from "@/lib/instrument/pitch";
import { findTuning, findTuningByPitches } from "@/lib/instrument/tuning";
import { updateTrack } from "@/lib/score/edits/voices";
import type { Track } from "@/lib/score/types";
import { selectOpenScore } from "@/store/editor/selectors";
import { useAppSelector } from "@/store/hooks";
import { selectTunings } from "@/store/tunings/selectors";
import { useRunCommand } from "../useRunCommand";

/** A track without its music, so that writing notes does not render the track list. */
export type TrackHeader = Omit<Track, "measures">;

type TrackFields = Partial<Pick<Track, "name" | "muted" | "solo" | "volume" | "sound" | "capo">>;

export function useTrackHeaders(): TrackHeader[] {
  return useAppSelector(
    (state) => selectOpenScore(state).tracks.map(({ measures: _measures, ...header }) => header),
    (left, right) =>
      left.length === right.length &&
      left.every((header, index) => shallowEqual(header, right[index])),
  );
}

/** Names a track's tuning. Strings of its own that match no tuning are spelled out, with no id. */
export function useTrackTuning({ openPitches }: TrackHeader): { id: string | null; name: string } {
  const tunings = useAppSelector(selectTunings);
  const scoreTuningId = useAppSelector((state) => selectOpenScore(state).tuningId);
  const accidentalStyle = useSetting("accidentalStyle");
  if (!openPitches) return findTuning(tunings, scoreTuningId);
  const noteNames = openPitches.map((pitch) => formatPitchClass(pitch, accidentalStyle)).reverse();
  return findTuningByPitches(tunings, openPitches) ?? { id: null, name: noteNames.join(" ") };
}

/** Returns a function that edits a track. Consecutive calls with one `undoGroup` undo together. */
export function useUpdateTrack(
  track: TrackHeader,
): (fields: TrackFields, undoGroup?: string) => void {
  const runCommand = useRunCommand();
  return (fields, undoGroup) =>
    void runCommand(({ score }) => ({
      score: updateTrack(score, track.order, fields),
      undoGroup: undoGroup && `${undoGroup}-${track.id}`,
    }));
}
