import { clampToRange, computeSum, createRange } from "@/lib/common/math";
import { type Accent, ENVELOPE_RATE_HZ, listAccents, sampleEnvelope } from "./accents";
import { renderBeatSupport, trackBeats } from "./beatTracker";
import { estimateTempo } from "./tempo";
import type { DetectedChord, TakeClick } from "./types";

/** A chord within this many beats of a beat is on it. */
const ON_BEAT_TOLERANCE = 0.2;
/** Offbeats that carry this many times the weight of the beats are the real beats. */
const MAX_OFFBEAT_RATIO = 2;
/** Most takes start on a downbeat. */
const FIRST_CHORD_BONUS = 3;
/** The delay from a scheduled click to the recorded note covers speaker, player and microphone. */
const MIN_LATENCY_SEC = -0.05;
const MAX_LATENCY_SEC = 0.3;
const MAX_LATENCY_BEATS = 0.4;

export interface BeatGrid {
  /** Two or more; the first and last intervals continue beyond the ends. */
  beatTimesSec: number[];
  /** The index of any beat that starts a bar. */
  downbeatIndex: number;
  /** The mean tempo. */
  tempo: number;
}

/** Converts `timeSec` to a fractional index into `beatTimesSec`. */
export function convertTimeToBeats(beatTimesSec: readonly number[], timeSec: number): number {
  const lastIndex = beatTimesSec.length - 2;
  const meanPeriodSec = (beatTimesSec[lastIndex + 1] - beatTimesSec[0]) / (lastIndex + 1);
  let index = clampToRange(Math.floor((timeSec - beatTimesSec[0]) / meanPeriodSec), 0, lastIndex);
  while (index > 0 && beatTimesSec[index] > timeSec) index--;
  while (index < lastIndex && beatTimesSec[index + 1] <= timeSec) index++;
  return index + (timeSec - beatTimesSec[index]) / (beatTimesSec[index + 1] - beatTimesSec[index]);
}

function isOnBeat(beats: number): boolean {
  return Math.abs(beats - Math.round(beats)) <= ON_BEAT_TOLERANCE;
}

/** Returns `beatTimesSec`, or their offbeats if those are far more accented, as after a pickup. */
function chooseBeatPhase(accents: readonly Accent[], beatTimesSec: number[]): number[] {
  let beatWeight = 0;
  let offbeatWeight = 0;
  for (const { timeSec, weight } of accents) {
    const beats = convertTimeToBeats(beatTimesSec, timeSec);
    if (isOnBeat(beats)) beatWeight += weight;
    else if (isOnBeat(beats + 0.5)) offbeatWeight += weight;
  }
  if (offbeatWeight <= MAX_OFFBEAT_RATIO * beatWeight) return beatTimesSec;
  const precedingBeatSec = 2 * beatTimesSec[0] - beatTimesSec[1];
  return beatTimesSec.map(
    (timeSec, index) => ((beatTimesSec[index - 1] ?? precedingBeatSec) + timeSec) / 2,
  );
}

/** Returns the beat of the bar on which the long and full chords fall. */
function findDownbeatIndex(
  accents: readonly Accent[],
  beatTimesSec: readonly number[],
  beatsPerBar: number,
): number {
  const scores = Array.from({ length: beatsPerBar }, () => 0);
  accents.forEach(({ timeSec, weight }, index) => {
    const beats = convertTimeToBeats(beatTimesSec, timeSec);
    if (!isOnBeat(beats)) return;
    const bonus = index === 0 ? FIRST_CHORD_BONUS : 0;
    scores[Math.round(beats) % beatsPerBar] += weight + bonus;
  });
  return scores.indexOf(Math.max(...scores));
}

/** Finds the tempo, the beats and the downbeat of the non-empty `chords`. */
export function findBeatGrid(chords: readonly DetectedChord[], beatsPerBar: number): BeatGrid {
  const accents = listAccents(chords);
  const estimatedTempo = estimateTempo(accents, beatsPerBar);
  const beatTimesSec = chooseBeatPhase(accents, trackBeats(accents, estimatedTempo));

  const firstSec = chords[0].onsetSec;
  const lastSec = chords[chords.length - 1].onsetSec;
  const beatCount =
    convertTimeToBeats(beatTimesSec, lastSec) - convertTimeToBeats(beatTimesSec, firstSec);
  return {
    beatTimesSec,
    downbeatIndex: findDownbeatIndex(accents, beatTimesSec, beatsPerBar),
    tempo: beatCount >= beatsPerBar ? (60 * beatCount) / (lastSec - firstSec) : estimatedTempo,
  };
}

/** Creates the grid of `click`, delayed by the latency that best fits the non-empty `chords`. */
export function createClickGrid(chords: readonly DetectedChord[], click: TakeClick): BeatGrid {
  const periodSec = 60 / click.tempo;
  const support = renderBeatSupport(listAccents(chords), periodSec);
  const beatIndices = createRange(0, Math.ceil(support.length / ENVELOPE_RATE_HZ / periodSec));
  const maxLatencySec = Math.min(MAX_LATENCY_SEC, MAX_LATENCY_BEATS * periodSec);
  const startTimesSec = createRange(
    Math.round(MIN_LATENCY_SEC * ENVELOPE_RATE_HZ),
    Math.round(maxLatencySec * ENVELOPE_RATE_HZ),
  ).map((latency) => click.startSec + latency / ENVELOPE_RATE_HZ);

  const scores = startTimesSec.map((timeSec) =>
    computeSum(beatIndices.map((index) => sampleEnvelope(support, timeSec + index * periodSec))),
  );
  const startSec = startTimesSec[scores.indexOf(Math.max(...scores))];
  return { beatTimesSec: [startSec, startSec + periodSec], downbeatIndex: 0, tempo: click.tempo };
}
