import { parseTimeSignature, TICKS_PER_QUARTER, TICKS_PER_WHOLE } from "@/lib/score/time";
import type { Beat } from "@/lib/score/types";
import type { WrittenBeat } from "./types";

/** Tuplets such as 11:8 round down, which leaves later beats a few ticks early. */
const ROUNDING_TOLERANCE_TICKS = 64;

/** Returns the number of flags or beams on the stem of `beat`. A grace note has at least one. */
export function getBeamCount(beat: Beat): number {
  return Math.max(beat.grace ? 1 : 0, Math.round(Math.log2(beat.duration)) - 2);
}

/** Returns a function from a tick to its pulse: 6/8 has 3+3 eighths, 5/8 3+2 and 7/8 2+2+3. */
function createPulseLookup(timeSig: string): (tick: number) => number {
  const { beatCount, beatUnit } = parseTimeSignature(timeSig);
  const unitTicks = TICKS_PER_WHOLE / beatUnit;
  if (beatUnit <= 4) {
    return (tick) => Math.floor(tick / Math.min(unitTicks, 2 * TICKS_PER_QUARTER));
  }
  if (beatCount % 3 === 0 || beatCount === 5) return (tick) => Math.floor(tick / (3 * unitTicks));
  const lastPulseIndex = Math.floor(beatCount / 2) - 1;
  return (tick) => Math.min(lastPulseIndex, Math.floor(tick / (2 * unitTicks)));
}

function isTupletComplete(group: readonly { beat: Beat }[], actualCount: number): boolean {
  let writtenTicks = 0;
  let shortestTicks = Infinity;
  for (const { beat } of group) {
    const ticks = TICKS_PER_WHOLE / beat.duration;
    writtenTicks += beat.dotted ? ticks * 1.5 : ticks;
    shortestTicks = Math.min(shortestTicks, ticks);
  }
  return writtenTicks % (actualCount * shortestTicks) === 0;
}

/** Groups the beats that share a tuplet bracket. */
export function findTupletGroups<Item extends { beat: Beat }>(beats: readonly Item[]): Item[][] {
  const groups: Item[][] = [];
  let openGroup: Item[] = [];
  for (const item of beats) {
    const { tuplet, grace } = item.beat;
    if (grace) continue;
    const openTuplet = openGroup[0]?.beat.tuplet;
    if (tuplet?.actual !== openTuplet?.actual || tuplet?.normal !== openTuplet?.normal) {
      openGroup = [];
    }
    if (!tuplet) continue;
    if (openGroup.length === 0) groups.push(openGroup);
    openGroup.push(item);
    if (isTupletComplete(openGroup, tuplet.actual)) openGroup = [];
  }
  return groups;
}

/** Groups the beats that share a beam: a pulse, a tuplet longer than that, or a run of grace notes. */
export function findStemGroups(
  beats: readonly WrittenBeat[],
  tupletGroups: readonly WrittenBeat[][],
  timeSig: string,
): WrittenBeat[][] {
  const findPulseIndex = createPulseLookup(timeSig);
  const getPulseIndex = ({ tick }: WrittenBeat): number =>
    findPulseIndex(tick + ROUNDING_TOLERANCE_TICKS);
  const groups: WrittenBeat[][] = [];
  let mainGroup: WrittenBeat[] = [];
  let graceGroup: WrittenBeat[] = [];
  let mainGroupKey: WrittenBeat[] | number | undefined;

  function getGroupKey(writtenBeat: WrittenBeat): typeof mainGroupKey {
    const { beat } = writtenBeat;
    if (beat.notes.length === 0 || getBeamCount(beat) === 0) return undefined;
    const pulseIndex = getPulseIndex(writtenBeat);
    const tupletGroup = tupletGroups.find((group) => group.includes(writtenBeat));
    const crossesPulses = tupletGroup?.some((other) => getPulseIndex(other) !== pulseIndex);
    return crossesPulses ? tupletGroup : pulseIndex;
  }

  for (const writtenBeat of beats) {
    const { grace, notes } = writtenBeat.beat;
    if (!grace) {
      const groupKey = getGroupKey(writtenBeat);
      if (groupKey === undefined || groupKey !== mainGroupKey) mainGroup = [];
      mainGroupKey = groupKey;
      graceGroup = [];
    }
    if (notes.length === 0) continue;
    const group = grace ? graceGroup : mainGroup;
    if (group.length === 0) groups.push(group);
    group.push(writtenBeat);
  }
  return groups;
}
