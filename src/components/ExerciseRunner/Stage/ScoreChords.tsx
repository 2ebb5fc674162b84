import { type ReactElement, useMemo } from "react";
import { listTrackChords } from "@/lib/drills/scoreGuides";
import { getTrackInstrument } from "@/lib/score/pitches";
import { ChordCards } from "./ChordCards";
import { type TrackPlayback, useCurrentBeat } from "./useCurrentBeat";

/** The chords that a track names, with the one to play now outlined. */
export function ScoreChords(playback: TrackPlayback): ReactElement {
  const { score, tunings } = playback.timeline;
  const track = score.tracks[playback.trackIndex];
  const { measureIndex, beatIndex } = useCurrentBeat(playback);
  const { chords, chordIndices } = useMemo(
    () => listTrackChords(track, getTrackInstrument(score, track, tunings)),
    [score, track, tunings],
  );
  const activeIndex = playback.isPlaying ? chordIndices[measureIndex][beatIndex ?? 0] : null;
  return <ChordCards chords={chords} activeIndex={activeIndex} />;
}
