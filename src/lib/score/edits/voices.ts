// Every edit returns the same object for whatever it leaves unchanged, because the engraver caches
// its drawings on the identity of `beats` arrays.
import { getTimeSignatureTicks, getVoiceTicks, TICKS_PER_WHOLE } from "@/lib/score/time";
import type { Beat, BeatAddress, Measure, Score, Track } from "@/lib/score/types";

/** Absorbs the rounding of rare tuplets; no beat is this short. */
const FULL_VOICE_TOLERANCE_TICKS = TICKS_PER_WHOLE / 256;

export type VoiceAddress = Omit<BeatAddress, "beatIndex">;

/** Like `Array.map`, but returns `items` itself when no item changes. */
export function mapSharing<Item>(
  items: Item[],
  transform: (item: Item, index: number) => Item,
): Item[] {
  const results = items.map(transform);
  return results.every((result, index) => result === items[index]) ? items : results;
}

/** Merges `fields` into `target`; an undefined value removes its field. */
export function mergeFields<Target extends object>(
  target: Target,
  fields: Partial<Target>,
): Target {
  const keys = Object.keys(fields) as (keyof Target)[];
  if (keys.every((key) => target[key] === fields[key])) return target;
  const merged = { ...target, ...fields };
  for (const key of keys) {
    if (fields[key] === undefined) delete merged[key];
  }
  return merged;
}

export function getMeasureVoice(measure: Measure, voiceIndex: number): Beat[] {
  return voiceIndex === 0 ? measure.beats : (measure.secondVoice ?? []);
}

export function replaceMeasureVoice(measure: Measure, voiceIndex: number, beats: Beat[]): Measure {
  if (beats.length === 0 && getMeasureVoice(measure, voiceIndex).length === 0) return measure;
  if (voiceIndex === 0) return mergeFields(measure, { beats });
  return mergeFields(measure, { secondVoice: beats.length > 0 ? beats : undefined });
}

export function getVoice(score: Score, address: VoiceAddress): Beat[] {
  const measure = score.tracks[address.trackIndex].measures[address.measureIndex];
  return measure ? getMeasureVoice(measure, address.voiceIndex) : [];
}

export function getBeat(score: Score, address: BeatAddress): Beat | undefined {
  return getVoice(score, address)[address.beatIndex];
}

export function isVoiceFull(score: Score, address: VoiceAddress): boolean {
  const { timeSig } = score.tracks[address.trackIndex].measures[address.measureIndex];
  const freeTicks = getTimeSignatureTicks(timeSig) - getVoiceTicks(getVoice(score, address));
  return freeTicks < FULL_VOICE_TOLERANCE_TICKS;
}

/** Returns the address before `address` in its voice. It holds no beat after an empty measure. */
export function getPreviousAddress(score: Score, address: BeatAddress): BeatAddress {
  if (address.beatIndex > 0) return { ...address, beatIndex: address.beatIndex - 1 };
  const previousVoice = { ...address, measureIndex: address.measureIndex - 1 };
  return { ...previousVoice, beatIndex: getVoice(score, previousVoice).length - 1 };
}

/** Returns the address after `address` in its voice. It holds no beat before an empty measure. */
export function getNextAddress(score: Score, address: BeatAddress): BeatAddress {
  return address.beatIndex + 1 < getVoice(score, address).length
    ? { ...address, beatIndex: address.beatIndex + 1 }
    : { ...address, measureIndex: address.measureIndex + 1, beatIndex: 0 };
}

export function updateTrack(score: Score, trackIndex: number, fields: Partial<Track>): Score {
  const tracks = mapSharing(score.tracks, (track, index) =>
    index === trackIndex ? mergeFields(track, fields) : track,
  );
  return mergeFields(score, { tracks });
}

/** Replaces consecutive measures of one track, starting at `firstMeasureIndex`. */
export function replaceMeasures(
  score: Score,
  trackIndex: number,
  firstMeasureIndex: number,
  replacements: readonly Measure[],
): Score {
  const current = score.tracks[trackIndex].measures;
  if (replacements.every((measure, offset) => measure === current[firstMeasureIndex + offset])) {
    return score;
  }
  const measures = current.slice();
  replacements.forEach((measure, offset) => (measures[firstMeasureIndex + offset] = measure));
  return updateTrack(score, trackIndex, { measures });
}

export function replaceVoice(score: Score, address: VoiceAddress, beats: Beat[]): Score {
  const { trackIndex, measureIndex, voiceIndex } = address;
  const measure = score.tracks[trackIndex].measures[measureIndex];
  const replacement = replaceMeasureVoice(measure, voiceIndex, beats);
  return replaceMeasures(score, trackIndex, measureIndex, [replacement]);
}
