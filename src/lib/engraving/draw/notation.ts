// The five-line staff. VexFlow shapes and draws the notes at the x positions of our own layout.
import {
  Accidental,
  Beam,
  Dot,
  GraceNote,
  ModifierContext,
  type Stave,
  StaveNote,
  TickContext,
} from "vexflow/bravura";
import type { Canvas } from "../canvas";
import { getNotationOverhang, NOTATION_HEIGHT, STAFF_SPACE, TUPLET_HEIGHT } from "../layout/bands";
import { NOTEHEAD_WIDTH } from "../layout/columns";
import { getContentX } from "../layout/system";
import type { Column, Notehead, PlacedMeasure, System, WrittenBeat } from "../layout/types";
import { MIDDLE_LINE_STEPS } from "../layout/writtenNotes";
import { STEPS } from "../spelling";
import { STROKE_WIDTHS } from "./strokeWidths";
import { drawTupletBracket } from "./tupletBracket";
import { createStave, drawGlyph } from "./vexflowContext";

const NOTEHEAD_SUFFIXES: Record<Notehead, string> = {
  normal: "",
  x: "/x",
  "circle-x": "/cx",
  diamond: "/d",
  triangle: "/tu",
};
/** From a double flat to a double sharp. */
const ACCIDENTAL_CODES = ["bb", "b", "n", "#", "##"];
const MAX_BEAM_SLOPE = 0.125;
/** VexFlow tries 20 steps by default, which takes a sixth of the time of a measure. */
const BEAM_SLOPE_STEP_COUNT = 4;
const GRACE_BEAM_THICKNESS = 3;
const LONGEST_GRACE_DURATION = 8;

/** Names a staff position as a treble-clef key, whatever the staff's clef. */
function getVexflowKey(staffStep: number, notehead: Notehead): string {
  const diatonicStep = MIDDLE_LINE_STEPS.treble + staffStep;
  const octave = Math.floor(diatonicStep / STEPS.length);
  return `${STEPS[diatonicStep - octave * STEPS.length]}/${octave}${NOTEHEAD_SUFFIXES[notehead]}`;
}

function createRest({ beat, restStaffStep, stemDirection }: WrittenBeat): StaveNote {
  const fields = {
    keys: [getVexflowKey(restStaffStep, "normal")],
    duration: `${beat.duration}r`,
    stem_direction: stemDirection,
  };
  return beat.grace ? new GraceNote(fields) : new StaveNote(fields);
}

function createChord({ beat, notes, stemDirection }: WrittenBeat, isBeamed: boolean): StaveNote {
  const duration = beat.grace ? Math.max(beat.duration, LONGEST_GRACE_DURATION) : beat.duration;
  const fields = {
    keys: notes.map(({ staffStep, notehead }) => getVexflowKey(staffStep, notehead)),
    duration: String(duration),
    stem_direction: stemDirection,
  };
  const chord = beat.grace ? new GraceNote({ ...fields, slash: !isBeamed }) : new StaveNote(fields);
  notes.forEach(({ accidental }, noteIndex) => {
    if (accidental === null) return;
    const code = ACCIDENTAL_CODES[accidental + ACCIDENTAL_CODES.indexOf("n")];
    chord.addModifier(new Accidental(code), noteIndex);
  });
  return chord;
}

function createBeam(chords: StaveNote[]): Beam {
  const beam = new Beam(chords);
  beam.render_options.slope_iterations = BEAM_SLOPE_STEP_COUNT;
  beam.render_options.max_slope = MAX_BEAM_SLOPE;
  beam.render_options.min_slope = -MAX_BEAM_SLOPE;
  if (chords[0] instanceof GraceNote) beam.render_options.beam_width = GRACE_BEAM_THICKNESS;
  return beam;
}

/** Resolves collisions among the notes that start together, and draws them centred on `x`. */
function drawColumn(stave: Stave, staveNotes: readonly StaveNote[], x: number): void {
  const modifierContext = new ModifierContext();
  const tickContext = new TickContext();
  for (const staveNote of staveNotes) {
    staveNote.setStave(stave).addToModifierContext(modifierContext);
    tickContext.addTickable(staveNote);
  }
  tickContext.preFormat();
  const [firstNote] = staveNotes;
  tickContext.setX(x - firstNote.getGlyphWidth() / 2 - firstNote.getAbsoluteX());
  for (const staveNote of staveNotes) staveNote.draw();
}

function drawBeats(stave: Stave, measure: PlacedMeasure): void {
  const { voices, columns } = measure.plan.content;
  const chordByBeat = new Map<WrittenBeat, StaveNote>();
  const beams: Beam[] = [];
  for (const group of voices.flatMap((voice) => voice.stemGroups)) {
    const chords = group.map((writtenBeat) => createChord(writtenBeat, group.length > 1));
    group.forEach((writtenBeat, index) => chordByBeat.set(writtenBeat, chords[index]));
    if (chords.length > 1) beams.push(createBeam(chords));
  }

  function getStaveNotes(column: Column): StaveNote[] {
    return column.beats.map((writtenBeat) => {
      const staveNote = chordByBeat.get(writtenBeat) ?? createRest(writtenBeat);
      if (writtenBeat.beat.dotted) Dot.buildAndAttach([staveNote], { all: true });
      return staveNote;
    });
  }

  for (const column of columns) {
    if (column.beats.length === 0) continue;
    drawColumn(stave, getStaveNotes(column), getContentX(measure, column));
  }
  for (const beam of beams) beam.setContext(stave.checkContext()).draw();
}

export function drawNotation(canvas: Canvas, system: System, measure: PlacedMeasure): void {
  const { voices } = measure.plan.content;
  const top = system.bandTops.notation;
  canvas.drawWithInk("line", () => {
    for (let y = top; y <= top + NOTATION_HEIGHT; y += STAFF_SPACE) {
      canvas.drawLine(measure.left, y, measure.right, y, STROKE_WIDTHS.thin);
    }
  });

  if (voices.every((voice) => voice.beats.length === 0)) {
    const x = (measure.contentLeft + measure.right - NOTEHEAD_WIDTH) / 2;
    canvas.drawWithInk("secondary", () => drawGlyph(canvas, "restWhole", x, top + STAFF_SPACE));
    return;
  }

  drawBeats(createStave(canvas, top), measure);
  for (const group of voices.flatMap((voice) => voice.tupletGroups)) {
    const side = group[0].stemDirection;
    const distance = (NOTATION_HEIGHT + TUPLET_HEIGHT) / 2 + getNotationOverhang(group, side);
    drawTupletBracket(canvas, measure, group, top + NOTATION_HEIGHT / 2 - side * distance, side);
  }
}
