// Converts between positions in the music and coordinates of a whole layout, in staff units.
import { clampToRange } from "@/lib/common/math";
import type { BeatAddress } from "@/lib/score/types";
import { getStaffStepY, STRING_SPACING } from "./bands";
import { getContentX, listStaffExtents, type VerticalExtent } from "./system";
import { findFloorIndex, findSystemIndex, getFirstMeasureIndex } from "./trackLayout";
import type { PlacedMeasure, System, TrackLayout, WrittenBeat } from "./types";

export interface StaffPoint {
  systemIndex: number;
  x: number;
}

type BeatLocation = Omit<BeatAddress, "trackIndex">;

interface HitTestResult extends BeatLocation {
  string: number | null;
}

/** How far highlights and touches reach past the outer staff lines. */
const STAFF_MARGIN = 10;

function locateInMeasure(
  layout: TrackLayout,
  measureIndex: number,
  getX: (measure: PlacedMeasure) => number,
): StaffPoint {
  const systemIndex = findSystemIndex(layout.systems, measureIndex);
  const system = layout.systems[systemIndex];
  const indexInSystem = measureIndex - getFirstMeasureIndex(system);
  const measure = system.measures[clampToRange(indexInSystem, 0, system.measures.length - 1)];
  return { systemIndex, x: getX(measure) * system.scale };
}

function getTickX(measure: PlacedMeasure, tick: number): number {
  const { columns, lengthTicks, end } = measure.plan.content;
  const columnIndex = findFloorIndex(columns.length, (index) => columns[index].tick, tick);
  const column = columns[columnIndex];
  const next = columns[columnIndex + 1] ?? { ...end, tick: lengthTicks };
  const fraction = clampToRange((tick - column.tick) / (next.tick - column.tick), 0, 1);
  return (1 - fraction) * getContentX(measure, column) + fraction * getContentX(measure, next);
}

function getBeatX(measure: PlacedMeasure, voiceIndex: number, beatIndex: number): number {
  const voice = measure.plan.content.voices.at(voiceIndex);
  const writtenBeat = voice?.beats[beatIndex];
  return writtenBeat ? getContentX(measure, writtenBeat) : getTickX(measure, voice?.endTick ?? 0);
}

/** Locates a beat, or the empty slot after its voice when `beatIndex` is past the last beat. */
export function locateBeat(layout: TrackLayout, location: BeatLocation): StaffPoint {
  return locateInMeasure(layout, location.measureIndex, (measure) =>
    getBeatX(measure, location.voiceIndex, location.beatIndex),
  );
}

export function locateTick(layout: TrackLayout, measureIndex: number, tick: number): StaffPoint {
  return locateInMeasure(layout, measureIndex, (measure) => getTickX(measure, tick));
}

export function locateBarline(
  layout: TrackLayout,
  measureIndex: number,
  side: "left" | "right",
): StaffPoint {
  return locateInMeasure(layout, measureIndex, (measure) => measure[side]);
}

/** Returns the vertical range that the staves of a system cover, with a margin. */
export function getStavesExtent(layout: TrackLayout, systemIndex: number): VerticalExtent {
  const system = layout.systems[systemIndex];
  const extents = listStaffExtents(system);
  const systemTop = layout.systemTops[systemIndex];
  return {
    top: systemTop + (extents[0].top - STAFF_MARGIN) * system.scale,
    bottom: systemTop + (extents[extents.length - 1].bottom + STAFF_MARGIN) * system.scale,
  };
}

export function findSystemIndexAtY(layout: TrackLayout, y: number): number {
  return findFloorIndex(layout.systems.length, (index) => layout.systemTops[index], y);
}

function findNearestIndex(values: readonly number[], target: number): number {
  const distances = values.map((value) => Math.abs(value - target));
  return distances.indexOf(Math.min(...distances));
}

function findString(system: System, beat: WrittenBeat | undefined, y: number): number | null {
  const { style, bandTops } = system;
  if (style.hasTab && (!style.hasNotation || y >= bandTops.aboveTab - STAFF_MARGIN)) {
    const string = 1 + Math.round((y - bandTops.tab) / STRING_SPACING);
    return clampToRange(string, 1, style.instrument.openPitches.length);
  }
  if (style.clef === "percussion" || !beat?.notes.length) return null;
  const noteYs = beat.notes.map(({ staffStep }) => bandTops.notation + getStaffStepY(staffStep));
  return beat.notes[findNearestIndex(noteYs, y)].note.string;
}

/** Finds the beat or empty slot of voice `voiceIndex` that is nearest to `point`, and its string. */
export function findBeatAtPoint(
  layout: TrackLayout,
  point: { x: number; y: number },
  voiceIndex: BeatAddress["voiceIndex"],
): HitTestResult {
  const systemIndex = findSystemIndexAtY(layout, point.y);
  const system = layout.systems[systemIndex];
  const x = point.x / system.scale;
  const y = (point.y - layout.systemTops[systemIndex]) / system.scale;
  const { measures } = system;
  const measure = measures[findFloorIndex(measures.length, (index) => measures[index].left, x)];

  const { measureIndex, content } = measure.plan;
  const { beats, endTick } = content.voices.at(voiceIndex) ?? { beats: [], endTick: 0 };
  const candidateXs = beats.map((writtenBeat) => getContentX(measure, writtenBeat));
  if (endTick < content.lengthTicks) candidateXs.push(getTickX(measure, endTick));
  const beatIndex = findNearestIndex(candidateXs, x);
  return { measureIndex, voiceIndex, beatIndex, string: findString(system, beats[beatIndex], y) };
}
