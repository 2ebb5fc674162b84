import type { BackingChord, Groove } from "@/lib/backing/types";
import { clampToRange } from "@/lib/common/math";
import { countBeats, type MetronomeSetup } from "./setup";

/** Replaced sections are kept this long, because the display lags by the output latency. */
const HISTORY_SEC = 2;

/** A set-up with its groove and progression looked up. */
export interface Arrangement extends MetronomeSetup {
  groove: Groove | null;
  /** One chord per bar of the progression; empty for drums or clicks alone. */
  chords: readonly BackingChord[];
}

export interface MetronomeBeat {
  /** Measured from the start of the sequence. */
  timeSec: number;
  barIndex: number;
  beatIndex: number;
  bpm: number;
  /** The bar in which the progression and the groove's phrases started. */
  formStartBarIndex: number;
  arrangement: Arrangement;
}

type StartPosition = Pick<MetronomeBeat, "barIndex" | "bpm" | "formStartBarIndex">;

export interface MetronomeTimeline {
  /** Earlier bars are the count-in. */
  firstBarIndex: number;
  /** The first beat of each section of constant tempo and arrangement. The last one is endless. */
  sections: readonly MetronomeBeat[];
}

export function getBeatDurationSec({ bpm }: MetronomeBeat): number {
  return 60 / bpm;
}

/** Computes the time by multiplication, so that rounding errors do not accumulate. */
function getSectionBeat(section: MetronomeBeat, beatOffset: number): MetronomeBeat {
  const beatsPerBar = countBeats(section.arrangement.timeSig);
  const beatsFromBarStart = section.beatIndex + beatOffset;
  return {
    ...section,
    timeSec: section.timeSec + beatOffset * getBeatDurationSec(section),
    barIndex: section.barIndex + Math.floor(beatsFromBarStart / beatsPerBar),
    beatIndex: beatsFromBarStart % beatsPerBar,
  };
}

function getDownbeat(section: MetronomeBeat, barIndex: number): MetronomeBeat {
  const beatsPerBar = countBeats(section.arrangement.timeSig);
  return getSectionBeat(section, (barIndex - section.barIndex) * beatsPerBar - section.beatIndex);
}

function getBeatOffset(section: MetronomeBeat, timeSec: number): number {
  return Math.max(0, Math.floor((timeSec - section.timeSec) / getBeatDurationSec(section)));
}

/** Lists the section that starts at `firstBeat`, then one for each step of its tempo ramp. */
function createSections(firstBeat: MetronomeBeat, firstBarIndex: number): MetronomeBeat[] {
  const { isEnabled, targetBpm, stepBpm, barCount } = firstBeat.arrangement.ramp;
  if (!isEnabled) return [firstBeat];
  const sections = [firstBeat];
  let section = firstBeat;
  while (section.bpm !== targetBpm) {
    const stepIndex = Math.floor(Math.max(section.barIndex, firstBarIndex) / barCount);
    const bpm = clampToRange(targetBpm, section.bpm - stepBpm, section.bpm + stepBpm);
    section = { ...getDownbeat(section, (stepIndex + 1) * barCount), bpm };
    sections.push(section);
  }
  return sections;
}

export function createTimeline(
  arrangement: Arrangement,
  start: StartPosition = { barIndex: 0, formStartBarIndex: 0, bpm: arrangement.bpm },
): MetronomeTimeline {
  const barIndex = start.barIndex - arrangement.countInBarCount;
  const firstBeat = { ...start, timeSec: 0, barIndex, beatIndex: 0, arrangement };
  return { firstBarIndex: start.barIndex, sections: createSections(firstBeat, start.barIndex) };
}

/** Returns the beat in progress at `timeSec`, or the first beat for a negative time. */
export function findBeatAt({ sections }: MetronomeTimeline, timeSec: number): MetronomeBeat {
  const section = sections.filter((start) => start.timeSec <= timeSec).at(-1) ?? sections[0];
  return getSectionBeat(section, getBeatOffset(section, timeSec));
}

function findNextBeat(timeline: MetronomeTimeline, beat: MetronomeBeat): MetronomeBeat {
  // Probes just inside the next beat, clear of rounding errors at its boundary.
  const marginSec = 0.001;
  return findBeatAt(timeline, beat.timeSec + getBeatDurationSec(beat) + marginSec);
}

/** Lists the beats that overlap the interval from `fromSec` to `toSec`. */
export function listBeats(
  timeline: MetronomeTimeline,
  fromSec: number,
  toSec: number,
): MetronomeBeat[] {
  const beats: MetronomeBeat[] = [];
  let beat = findBeatAt(timeline, fromSec);
  while (beat.timeSec < toSec) {
    beats.push(beat);
    beat = findNextBeat(timeline, beat);
  }
  return beats;
}

function hasSameForm(left: Arrangement, right: Arrangement): boolean {
  const listChordNames = ({ chords }: Arrangement): string => chords.map(({ name }) => name).join();
  return left.timeSig === right.timeSig && listChordNames(left) === listChordNames(right);
}

/**
 * Returns the position from which `arrangement` takes over in the bar of `beat`. A ramp keeps the
 * tempo it has reached, and a new time signature or progression starts its form again.
 */
export function getContinuationPosition(
  beat: MetronomeBeat,
  arrangement: Arrangement,
): StartPosition {
  const continuesRamp = arrangement.ramp.isEnabled && arrangement.bpm === beat.arrangement.bpm;
  const continuesForm = hasSameForm(arrangement, beat.arrangement);
  return {
    barIndex: beat.barIndex,
    bpm: continuesRamp ? beat.bpm : arrangement.bpm,
    formStartBarIndex: continuesForm ? beat.formStartBarIndex : beat.barIndex,
  };
}

/** Returns `beat` in the first bar after the count-in, if it lies in the count-in. */
export function skipCountIn(timeline: MetronomeTimeline, beat: MetronomeBeat): MetronomeBeat {
  return { ...beat, barIndex: Math.max(beat.barIndex, timeline.firstBarIndex) };
}

/**
 * Switches to `arrangement` on the first beat after `switchSec`, or on the next downbeat for a new
 * time signature or progression. That beat keeps its time, so the pulse is never broken.
 */
export function continueTimeline(
  timeline: MetronomeTimeline,
  switchSec: number,
  arrangement: Arrangement,
): MetronomeTimeline {
  let beat = findNextBeat(timeline, findBeatAt(timeline, switchSec));
  while (beat.beatIndex > 0 && !hasSameForm(arrangement, beat.arrangement)) {
    beat = findNextBeat(timeline, beat);
  }
  const { bpm, formStartBarIndex } = getContinuationPosition(
    skipCountIn(timeline, beat),
    arrangement,
  );
  const firstBeat = { ...beat, bpm, formStartBarIndex, arrangement };

  const recentSections = timeline.sections.filter((section, index) => {
    const endSec = timeline.sections[index + 1]?.timeSec ?? Infinity;
    return section.timeSec < firstBeat.timeSec && endSec > switchSec - HISTORY_SEC;
  });
  const nextSections = createSections(firstBeat, timeline.firstBarIndex);
  return { ...timeline, sections: [...recentSections, ...nextSections] };
}

export type BarKind = "countIn" | "audible" | "silent";

export function getBarKind(timeline: MetronomeTimeline, beat: MetronomeBeat): BarKind {
  if (beat.barIndex < timeline.firstBarIndex) return "countIn";
  const { isEnabled, audibleBarCount, silentBarCount } = beat.arrangement.silentBars;
  const cycleBarIndex = beat.barIndex % (audibleBarCount + silentBarCount);
  return isEnabled && cycleBarIndex >= audibleBarCount ? "silent" : "audible";
}
