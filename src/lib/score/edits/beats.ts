import type { BeatRange } from "@/lib/score/ranges";
import type { Beat, BeatAddress, Score } from "@/lib/score/types";
import {
  getMeasureVoice,
  getVoice,
  mapSharing,
  replaceMeasures,
  replaceMeasureVoice,
  replaceVoice,
} from "./voices";

/** Returns the arguments of `slice` that select the part of a measure inside `range`. */
function getSliceBounds({ start, end }: BeatRange, measureIndex: number): [number, number] {
  return [
    measureIndex === start.measureIndex ? start.beatIndex : 0,
    measureIndex === end.measureIndex ? end.beatIndex + 1 : Infinity,
  ];
}

export function listBeats(score: Score, range: BeatRange): Beat[] {
  const { start, end } = range;
  return score.tracks[start.trackIndex].measures
    .slice(start.measureIndex, end.measureIndex + 1)
    .flatMap((measure) =>
      getMeasureVoice(measure, start.voiceIndex).slice(...getSliceBounds(range, measure.index)),
    );
}

function spliceBeats(score: Score, range: BeatRange, transform: (beats: Beat[]) => Beat[]): Score {
  const { trackIndex, measureIndex, voiceIndex } = range.start;
  const replacements = score.tracks[trackIndex].measures
    .slice(measureIndex, range.end.measureIndex + 1)
    .map((measure) => {
      const voice = getMeasureVoice(measure, voiceIndex);
      const [startIndex, endIndex] = getSliceBounds(range, measure.index);
      const selectedBeats = voice.slice(startIndex, endIndex);
      const editedBeats = transform(selectedBeats);
      if (selectedBeats.length === 0 || editedBeats === selectedBeats) return measure;
      const beats = [...voice.slice(0, startIndex), ...editedBeats, ...voice.slice(endIndex)];
      return replaceMeasureVoice(measure, voiceIndex, beats);
    });
  return replaceMeasures(score, trackIndex, measureIndex, replacements);
}

export function updateBeats(
  score: Score,
  range: BeatRange,
  transform: (beat: Beat) => Beat,
): Score {
  return spliceBeats(score, range, (beats) => mapSharing(beats, transform));
}

export function updateBeat(
  score: Score,
  address: BeatAddress,
  transform: (beat: Beat) => Beat,
): Score {
  return updateBeats(score, { start: address, end: address }, transform);
}

export function deleteBeats(score: Score, range: BeatRange): Score {
  return spliceBeats(score, range, () => []);
}

/** Inserts `beat` before the beat at `address`, or appends it in the slot after the last. */
export function insertBeat(score: Score, address: BeatAddress, beat: Beat): Score {
  const beats = [...getVoice(score, address)];
  beats.splice(address.beatIndex, 0, beat);
  return replaceVoice(score, address, beats);
}
