import {
  findTuning,
  getOpenPitches,
  isBassTuning,
  STANDARD_TUNING,
  type Tuning,
} from "@/lib/instrument/tuning";
import { createTrack } from "@/lib/score/create";
import { MAX_TRACK_COUNT, type Score, type Track } from "@/lib/score/types";
import { EditRejectedError } from "./rejection";
import { mergeFields } from "./voices";

function replaceTracks(score: Score, tracks: readonly Track[]): Score {
  return { ...score, tracks: tracks.map((track, order) => mergeFields(track, { order })) };
}

/** Appends an empty track. A guitar that joins a score in a bass tuning gets standard strings. */
export function addTrack(
  score: Score,
  { name, instrument }: Pick<Track, "name" | "instrument">,
  tunings: readonly Tuning[],
): Score {
  if (score.tracks.length >= MAX_TRACK_COUNT) {
    throw new EditRejectedError("tooManyTracks", { limit: MAX_TRACK_COUNT });
  }
  const scoreTuning = findTuning(tunings, score.tuningId);
  const needsOwnStrings = instrument === "guitar" && isBassTuning(scoreTuning);
  const tuning = needsOwnStrings ? STANDARD_TUNING : scoreTuning;
  const timeSigs = score.tracks[0].measures.map((measure) => measure.timeSig);
  const track = createTrack({ name, instrument, order: score.tracks.length, timeSigs, tuning });
  const ownStrings = needsOwnStrings && { openPitches: getOpenPitches(tuning) };
  return replaceTracks(score, [...score.tracks, { ...track, ...ownStrings }]);
}

export function deleteTrack(score: Score, trackIndex: number): Score {
  if (score.tracks.length === 1) throw new EditRejectedError("lastTrack");
  const tracks = score.tracks.filter((_, index) => index !== trackIndex);
  return replaceTracks(score, tracks);
}

export function moveTrack(score: Score, fromIndex: number, toIndex: number): Score {
  const tracks = [...score.tracks];
  tracks.splice(toIndex, 0, ...tracks.splice(fromIndex, 1));
  return replaceTracks(score, tracks);
}
