// The rectangles of the staff's highlights, in points from the top left of the music.
import { createRange } from "@/lib/common/math";
import { STRING_SPACING } from "@/lib/engraving/layout/bands";
import {
  getStavesExtent,
  locateBarline,
  locateBeat,
  type StaffPoint,
} from "@/lib/engraving/layout/positions";
import { getStringY } from "@/lib/engraving/layout/system";
import type { TrackLayout } from "@/lib/engraving/layout/types";
import type { BeatRange, MeasureRange } from "@/lib/score/ranges";
import type { BeatAddress } from "@/lib/score/types";
import type { StaffCursor } from "./types";

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A layout, its size on screen and the range of its systems that is mounted. */
export interface StaffWindow {
  layout: TrackLayout;
  /** Points per staff unit. */
  scale: number;
  firstSystemIndex: number;
  lastSystemIndex: number;
}

/** In staff units; a two-digit fret fits inside. */
const BEAT_HALF_WIDTH = 12;
const MARK_HALF_WIDTH = 8.5;

function createFrame(
  { layout, scale }: StaffWindow,
  systemIndex: number,
  left: number,
  right: number,
): Frame {
  const { top, bottom } = getStavesExtent(layout, systemIndex);
  return {
    left: left * scale,
    top: top * scale,
    width: (right - left) * scale,
    height: (bottom - top) * scale,
  };
}

/** Returns one frame for each mounted system that the span from `start` to `end` crosses. */
function getSpanFrames(staffWindow: StaffWindow, start: StaffPoint, end: StaffPoint): Frame[] {
  const firstIndex = Math.max(start.systemIndex, staffWindow.firstSystemIndex);
  const lastIndex = Math.min(end.systemIndex, staffWindow.lastSystemIndex);
  return createRange(firstIndex, lastIndex).map((systemIndex) => {
    const { measures, scale } = staffWindow.layout.systems[systemIndex];
    const systemRight = measures[measures.length - 1].right * scale;
    const left = systemIndex === start.systemIndex ? start.x : 0;
    const right = systemIndex === end.systemIndex ? end.x : systemRight;
    return createFrame(staffWindow, systemIndex, left, right);
  });
}

function getBeatEdge(layout: TrackLayout, center: StaffPoint, side: -1 | 1): StaffPoint {
  const { systemIndex, x } = center;
  return { systemIndex, x: x + side * BEAT_HALF_WIDTH * layout.systems[systemIndex].scale };
}

export function getBeatFrame(staffWindow: StaffWindow, address: BeatAddress): Frame {
  const { layout } = staffWindow;
  const center = locateBeat(layout, address);
  const [left, right] = [getBeatEdge(layout, center, -1), getBeatEdge(layout, center, 1)];
  return createFrame(staffWindow, center.systemIndex, left.x, right.x);
}

/** Returns a narrow frame down to the bottom of the system, where a sign is clear of the music. */
export function getMarkFrame(staffWindow: StaffWindow, address: BeatAddress): Frame {
  const { layout, scale } = staffWindow;
  const { systemIndex, x } = locateBeat(layout, address);
  const frame = createFrame(staffWindow, systemIndex, x - MARK_HALF_WIDTH, x + MARK_HALF_WIDTH);
  return { ...frame, height: layout.systemTops[systemIndex + 1] * scale - frame.top };
}

/** Returns the cursor's cell on the tab, or its whole beat where there is no tab. */
export function getCursorFrame(staffWindow: StaffWindow, cursor: StaffCursor): Frame {
  const { layout, scale } = staffWindow;
  const beatFrame = getBeatFrame(staffWindow, cursor);
  if (!layout.style.hasTab) return beatFrame;

  const { systemIndex } = locateBeat(layout, cursor);
  const system = layout.systems[systemIndex];
  const stringY = layout.systemTops[systemIndex] + getStringY(system, cursor.string) * system.scale;
  const height = (STRING_SPACING + 4) * system.scale * scale;
  return { ...beatFrame, top: stringY * scale - height / 2, height };
}

export function getSelectionFrames(staffWindow: StaffWindow, { start, end }: BeatRange): Frame[] {
  const { layout } = staffWindow;
  const [first, last] = [locateBeat(layout, start), locateBeat(layout, end)].sort(
    (earlier, later) => earlier.systemIndex - later.systemIndex || earlier.x - later.x,
  );
  return getSpanFrames(staffWindow, getBeatEdge(layout, first, -1), getBeatEdge(layout, last, 1));
}

export function getMeasureFrames(staffWindow: StaffWindow, range: MeasureRange): Frame[] {
  const start = locateBarline(staffWindow.layout, range.firstMeasureIndex, "left");
  const end = locateBarline(staffWindow.layout, range.lastMeasureIndex, "right");
  return getSpanFrames(staffWindow, start, end);
}

export function getMountedMeasureRange(staffWindow: StaffWindow): MeasureRange {
  const { layout, firstSystemIndex, lastSystemIndex } = staffWindow;
  const lastMeasures = layout.systems[lastSystemIndex].measures;
  return {
    firstMeasureIndex: layout.systems[firstSystemIndex].measures[0].plan.measureIndex,
    lastMeasureIndex: lastMeasures[lastMeasures.length - 1].plan.measureIndex,
  };
}
