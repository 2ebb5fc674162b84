// The stems, beams and rests that give a tab its rhythm when there is no notation above it.
import type { Duration } from "@/lib/score/types";
import type { Canvas } from "../canvas";
import { getTabHeight, STRING_SPACING, TAB_RHYTHM_HEIGHT, TUPLET_HEIGHT } from "../layout/bands";
import { NOTEHEAD_WIDTH } from "../layout/columns";
import { getBeamCount } from "../layout/rhythmGroups";
import { getContentX } from "../layout/system";
import type { Direction, PlacedMeasure, System, WrittenBeat } from "../layout/types";
import { createCircleOutline } from "../outline";
import { STROKE_WIDTHS } from "./strokeWidths";
import { drawTupletBracket } from "./tupletBracket";
import { drawGlyph } from "./vexflowContext";

interface RhythmRow {
  canvas: Canvas;
  measure: PlacedMeasure;
  /** 1 for the row above the tab. */
  side: Direction;
  /** The end of the stems that is away from the tab. */
  tipY: number;
}

/** As spelled in the music font's glyph names. */
const DURATION_NAMES: Record<Duration, string> = {
  1: "Whole",
  2: "Half",
  4: "Quarter",
  8: "8th",
  16: "16th",
  32: "32nd",
  64: "64th",
};
const STEM_LENGTH = 22;
const BEAM_SPACING = 5.6;
const PARTIAL_BEAM_LENGTH = 7;
const SMALL_GLYPH_SCALE = 0.7;
const DOT_RADIUS = 1.8;

function drawDot(canvas: Canvas, x: number, y: number): void {
  canvas.fillOutline(createCircleOutline(x, y, DOT_RADIUS));
}

/** A half note has a short stem, and a whole note a small notehead in place of one. */
function drawStem(row: RhythmRow, writtenBeat: WrittenBeat, isBeamed: boolean): void {
  const { canvas, measure, side, tipY } = row;
  const { duration, dotted } = writtenBeat.beat;
  const x = getContentX(measure, writtenBeat);
  const baseY = tipY + side * (duration <= 2 ? STEM_LENGTH / 2 : STEM_LENGTH);
  const hasFlag = duration >= 8 && !isBeamed;

  if (duration === 1) {
    drawGlyph(canvas, "noteheadWhole", x - NOTEHEAD_WIDTH / 2, baseY, SMALL_GLYPH_SCALE);
  } else {
    canvas.drawLine(x, baseY, x, tipY, STROKE_WIDTHS.stem);
  }
  if (hasFlag) {
    const glyphName = `flag${DURATION_NAMES[duration]}${side === 1 ? "Up" : "Down"}`;
    drawGlyph(canvas, glyphName, x, tipY, SMALL_GLYPH_SCALE);
  }
  if (dotted) {
    const dotOffset = hasFlag || duration === 1 ? NOTEHEAD_WIDTH : NOTEHEAD_WIDTH / 2;
    drawDot(canvas, x + dotOffset, baseY - side * 2 * DOT_RADIUS);
  }
}

function drawBeams({ canvas, measure, side, tipY }: RhythmRow, group: WrittenBeat[]): void {
  const beamCounts = group.map(({ beat }) => getBeamCount(beat));
  group.forEach((writtenBeat, index) => {
    const x = getContentX(measure, writtenBeat);
    for (let level = 0; level < beamCounts[index]; level++) {
      const y = tipY + side * (STROKE_WIDTHS.thick / 2 + level * BEAM_SPACING);
      const joinsNext = index + 1 < group.length && beamCounts[index + 1] > level;
      const joinsPrevious = index > 0 && beamCounts[index - 1] > level;
      if (joinsNext) {
        canvas.drawLine(x, y, getContentX(measure, group[index + 1]), y, STROKE_WIDTHS.thick);
      } else if (!joinsPrevious) {
        const endX = x + (index === 0 ? PARTIAL_BEAM_LENGTH : -PARTIAL_BEAM_LENGTH);
        canvas.drawLine(x, y, endX, y, STROKE_WIDTHS.thick);
      }
    }
  });
}

/** A single voice has its rests on the tab; two voices have them in their rows of stems. */
function drawRest(row: RhythmRow, system: System, writtenBeat: WrittenBeat): void {
  const { canvas, measure, side, tipY } = row;
  const { duration, dotted, grace } = writtenBeat.beat;
  const hasTwoVoices = measure.plan.content.voices.length > 1;
  const middleOffset = getTabHeight(system.style) / 2;
  // Whole and half rests differ only in how they touch a line.
  const needsLine = duration <= 2;
  const tabY = system.bandTops.tab + middleOffset - (needsLine ? middleOffset % STRING_SPACING : 0);
  const y = hasTwoVoices ? tipY + (side * STEM_LENGTH) / 2 : tabY;
  const x = getContentX(measure, writtenBeat);
  const scale = hasTwoVoices || grace ? SMALL_GLYPH_SCALE : 1;
  const glyphName = `rest${DURATION_NAMES[duration]}${needsLine ? "LegerLine" : ""}`;
  drawGlyph(canvas, glyphName, x - (scale * NOTEHEAD_WIDTH) / 2, y, scale);
  if (dotted) drawDot(canvas, x + scale * NOTEHEAD_WIDTH, y - 2 * DOT_RADIUS);
}

export function drawTabRhythm(canvas: Canvas, system: System, measure: PlacedMeasure): void {
  const { voices } = measure.plan.content;
  const { technique, lowerRhythm } = system.bandTops;
  for (const voice of voices) {
    const { side } = voice;
    const tipY = (side === 1 ? technique : lowerRhythm) - side * TAB_RHYTHM_HEIGHT;
    const row: RhythmRow = { canvas, measure, side, tipY };

    for (const group of voice.stemGroups) {
      if (group[0].beat.grace) continue;
      for (const writtenBeat of group) drawStem(row, writtenBeat, group.length > 1);
      if (group.length > 1) drawBeams(row, group);
    }
    for (const writtenBeat of voice.beats) {
      if (writtenBeat.notes.length === 0) drawRest(row, system, writtenBeat);
    }
    for (const group of voice.tupletGroups) {
      drawTupletBracket(canvas, measure, group, tipY - (side * TUPLET_HEIGHT) / 2, side);
    }
  }
}
