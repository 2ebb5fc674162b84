// Breaks a track into systems. After an edit, only the systems around it are made again.
import { isBassInstrument, type Tuning } from "@/lib/instrument/tuning";
import { getTrackInstrument } from "@/lib/score/pitches";
import { C_MAJOR, type Score } from "@/lib/score/types";
import type { ViewMode } from "../viewMode";
import { getMeasureContent } from "./measureContent";
import { createSystem } from "./system";
import type { MeasurePlan, StaffStyle, System, TrackLayout } from "./types";

export interface LayoutInput {
  score: Score;
  trackIndex: number;
  tunings: readonly Tuning[];
  viewMode: ViewMode;
  /** In staff units. */
  width: number;
}

interface PlanUpdate {
  plans: MeasurePlan[];
  firstChangedIndex: number;
  /** -1 when nothing changed. */
  lastChangedIndex: number;
}

function createStyle({ score, trackIndex, tunings, viewMode, width }: LayoutInput): StaffStyle {
  const track = score.tracks[trackIndex];
  const instrument = getTrackInstrument(score, track, tunings);
  if (track.instrument === "drums") {
    return { instrument, clef: "percussion", hasNotation: true, hasTab: false, width };
  }
  return {
    instrument,
    clef: track.instrument === "bass" || isBassInstrument(instrument) ? "bass" : "treble",
    hasNotation: viewMode !== "tab",
    hasTab: viewMode !== "notation",
    width,
  };
}

/** Returns the measures that may differ from `previous`: all of them, unless only notes changed. */
function findEditedRange(
  { score, trackIndex }: LayoutInput,
  previous: TrackLayout,
): { firstIndex: number; lastIndex: number } {
  const { measures } = score.tracks[trackIndex];
  const previousMeasures = previous.measures;
  let firstIndex = 0;
  let lastIndex = measures.length - 1;
  if (score.bars === previous.bars && score.tempo === previous.plans[0].tempo) {
    while (firstIndex < lastIndex && measures[firstIndex] === previousMeasures[firstIndex])
      firstIndex++;
    while (lastIndex > firstIndex && measures[lastIndex] === previousMeasures[lastIndex])
      lastIndex--;
  }
  return { firstIndex, lastIndex };
}

function updatePlans(input: LayoutInput, previous: TrackLayout): PlanUpdate {
  const { score, trackIndex } = input;
  const { firstIndex, lastIndex } = findEditedRange(input, previous);
  const { bars } = score;
  const { measures } = score.tracks[trackIndex];
  const plans = previous.plans.slice(0, measures.length);
  let firstChangedIndex = measures.length;
  let lastChangedIndex = -1;

  for (let measureIndex = firstIndex; measureIndex < measures.length; measureIndex++) {
    if (measureIndex > Math.max(lastIndex, lastChangedIndex + 1)) break;
    const measure = measures[measureIndex];
    const bar = bars[measureIndex];
    const oldPlan: MeasurePlan | undefined = plans[measureIndex];
    const isSameSource = oldPlan?.measure === measure && oldPlan.bar === bar;
    // The context can differ only in the first measure or directly after a changed one.
    if (isSameSource && lastChangedIndex !== measureIndex - 1) continue;

    const previousKey = plans[measureIndex - 1]?.key ?? C_MAJOR;
    const previousTimeSig = plans[measureIndex - 1]?.measure.timeSig;
    const tempo = measureIndex === 0 ? score.tempo : bar.tempo;
    const isSameContext =
      oldPlan?.previousKey === previousKey &&
      oldPlan.previousTimeSig === previousTimeSig &&
      oldPlan.tempo === tempo;
    if (isSameSource && isSameContext) continue;

    const key = bar.key ?? previousKey;
    const isPickup = bar.pickup === true;
    const content = getMeasureContent({ measure, key, isPickup, style: previous.style });
    plans[measureIndex] = {
      measureIndex,
      measure,
      bar,
      key,
      previousKey,
      previousTimeSig,
      tempo,
      content,
    };
    firstChangedIndex = Math.min(firstChangedIndex, measureIndex);
    lastChangedIndex = measureIndex;
  }
  if (plans.length < previous.plans.length) lastChangedIndex = plans.length;
  return { plans, firstChangedIndex, lastChangedIndex };
}

/** Returns the last index below `count` whose ascending value is at most `target`, or 0. */
export function findFloorIndex(
  count: number,
  getValue: (index: number) => number,
  target: number,
): number {
  let low = 0;
  let high = count - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getValue(middle) <= target) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function getFirstMeasureIndex(system: System): number {
  return system.measures[0].plan.measureIndex;
}

export function findSystemIndex(systems: readonly System[], measureIndex: number): number {
  const getValue = (index: number): number => getFirstMeasureIndex(systems[index]);
  return findFloorIndex(systems.length, getValue, measureIndex);
}

function isSameSystem(oldSystem: System, system: System): boolean {
  return (
    oldSystem.previousPlan === system.previousPlan &&
    oldSystem.nextPlan === system.nextPlan &&
    oldSystem.isLast === system.isLast &&
    oldSystem.measures.length === system.measures.length &&
    oldSystem.measures.every(({ plan }, index) => plan === system.measures[index].plan)
  );
}

/** Breaks lines from just before the change until a break falls where it did in `previous`. */
function updateSystems(
  update: PlanUpdate,
  previous: TrackLayout,
): Pick<TrackLayout, "systems" | "systemTops"> {
  const { plans, firstChangedIndex, lastChangedIndex } = update;
  // Appending a measure narrows the barline before it, so that measure may move up a line too.
  const keptCount = findSystemIndex(previous.systems, firstChangedIndex - 2);
  const systems = previous.systems.slice(0, keptCount);
  const systemTops = previous.systemTops.slice(0, keptCount + 1);
  let startIndex = keptCount > 0 ? getFirstMeasureIndex(previous.systems[keptCount]) : 0;

  while (startIndex < plans.length) {
    const system = createSystem(plans, startIndex, previous.style);
    const oldIndex = findSystemIndex(previous.systems, startIndex);
    const oldSystem = previous.systems.at(oldIndex);
    const isUnchanged = oldSystem && isSameSystem(oldSystem, system);
    if (isUnchanged && startIndex > lastChangedIndex) {
      const shift = systemTops[systems.length] - previous.systemTops[oldIndex];
      const laterTops = previous.systemTops.slice(oldIndex + 1);
      return {
        systems: systems.concat(previous.systems.slice(oldIndex)),
        systemTops: systemTops.concat(
          shift === 0 ? laterTops : laterTops.map((top) => top + shift),
        ),
      };
    }
    systemTops.push(systemTops[systems.length] + system.height * system.scale);
    systems.push(isUnchanged ? oldSystem : system);
    startIndex += system.measures.length;
  }
  return { systems, systemTops };
}

/** Lays out one track. Systems that are unchanged since `previousLayout` keep their identity. */
export function layOutTrack(input: LayoutInput, previousLayout?: TrackLayout): TrackLayout {
  const style = createStyle(input);
  const previous =
    previousLayout && JSON.stringify(previousLayout.style) === JSON.stringify(style)
      ? previousLayout
      : { style, measures: [], bars: [], plans: [], systems: [], systemTops: [0] };
  const update = updatePlans(input, previous);
  if (update.lastChangedIndex < 0) return previous;

  const { bars, tracks } = input.score;
  const { measures } = tracks[input.trackIndex];
  return {
    style: previous.style,
    measures,
    bars,
    plans: update.plans,
    ...updateSystems(update, previous),
  };
}

/** Creates a `layOutTrack` that passes each result on to the next call. */
export function createIncrementalLayout(): (input: LayoutInput) => TrackLayout {
  let layout: TrackLayout | undefined;
  return (input) => {
    layout = layOutTrack(input, layout);
    return layout;
  };
}
