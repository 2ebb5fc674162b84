import { createId } from "@/lib/common/createId";
import { BASS_TUNING, getOpenPitches, isBassTuning, type Tuning } from "@/lib/instrument/tuning";
import type { Score, Track, TrackInstrument } from "./types";

interface NewTrackOptions {
  name: string;
  instrument: TrackInstrument;
  order: number;
  /** The time signature of each of the score's measures. */
  timeSigs: readonly string[];
  /** The score's tuning. A bass track under a guitar tuning gets bass strings of its own. */
  tuning: Tuning;
}

interface NewScoreOptions {
  title: string;
  trackName: string;
  tuning: Tuning;
  tempo?: number;
  timeSig?: string;
  measureCount?: number;
}

export function createTrack({ name, instrument, order, timeSigs, tuning }: NewTrackOptions): Track {
  const needsOwnStrings = instrument === "bass" && !isBassTuning(tuning);
  return {
    id: createId(),
    name,
    instrument,
    stringCount: (needsOwnStrings ? BASS_TUNING : tuning).strings.length,
    muted: false,
    order,
    measures: timeSigs.map((timeSig, index) => ({ index, timeSig, beats: [] })),
    ...(needsOwnStrings && { openPitches: getOpenPitches(BASS_TUNING) }),
  };
}

/** Creates a score with one empty track: a bass for a bass tuning, otherwise a guitar. */
export function createScore(options: NewScoreOptions): Score {
  const { title, trackName, tuning, tempo = 120, timeSig = "4/4", measureCount = 1 } = options;
  const timeSigs = Array.from({ length: measureCount }, () => timeSig);
  const instrument = isBassTuning(tuning) ? "bass" : "guitar";
  const createdAt = new Date().toISOString();
  return {
    id: createId(),
    title,
    tuningId: tuning.id,
    tempo,
    timeSig,
    createdAt,
    updatedAt: createdAt,
    tracks: [createTrack({ name: trackName, instrument, order: 0, timeSigs, tuning })],
    bars: timeSigs.map(() => ({})),
  };
}
