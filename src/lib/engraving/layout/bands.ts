// Vertical spacing: each measure asks for band heights, and its system stacks the tallest of each.
import { getBendSemitones } from "@/lib/score/pitches";
import { hasConnector } from "./columns";
import { getBeamCount } from "./rhythmGroups";
import type {
  Band,
  BandHeights,
  Direction,
  MeasurePlan,
  StaffStyle,
  System,
  WrittenBeat,
  WrittenVoice,
} from "./types";

export const STAFF_SPACE = 10;
export const NOTATION_HEIGHT = 4 * STAFF_SPACE;
export const STRING_SPACING = 15;
export const TAB_RHYTHM_HEIGHT = 32;
export const TUPLET_HEIGHT = 16;

const SYSTEM_TOP_PADDING = 12;
const SYSTEM_BOTTOM_PADDING = 22;
const STEM_LENGTH = 38;
const EXTRA_BEAM_LENGTH = 7.5;
const NOTEHEAD_CLEARANCE = 8;
const ACCIDENTAL_CLEARANCE = 16;
const REST_CLEARANCE = 20;
const BAND_HEIGHTS = { tempo: 26, ending: 22, chord: 20, palmMute: 14, vibrato: 11, aboveTab: 10 };
const LEGATO_LABEL_HEIGHT = 17;
const BEND_HEIGHT = 26;
const MIN_NOTATION_MARGIN = 18;
/** Reaches a guitar's low E, so that writing it does not move the tab below. */
const MIN_TREBLE_BOTTOM_MARGIN = 43;

const TOP_BANDS: Band[] = ["tempo", "ending", "chord"];
const NOTATION_BANDS: Band[] = ["aboveNotation", "notation", "belowNotation"];
const TECHNIQUE_BANDS: Band[] = ["palmMute", "vibrato", "upperRhythm", "technique"];
const TAB_BANDS: Band[] = ["aboveTab", "tab", "lowerRhythm"];
const BANDS_WITH_TAB = [...TOP_BANDS, ...NOTATION_BANDS, ...TECHNIQUE_BANDS, ...TAB_BANDS];
const BANDS_WITHOUT_TAB = [...TOP_BANDS, ...TECHNIQUE_BANDS, ...NOTATION_BANDS, ...TAB_BANDS];

/** Returns the y of `staffStep` below the top line of the notation staff. */
export function getStaffStepY(staffStep: number): number {
  return (NOTATION_HEIGHT - staffStep * STAFF_SPACE) / 2;
}

export function getTabHeight(style: StaffStyle): number {
  return (style.instrument.openPitches.length - 1) * STRING_SPACING;
}

/** Returns how far the heads and stems of `beats` reach past the notation staff towards `side`. */
export function getNotationOverhang(beats: readonly WrittenBeat[], side: Direction): number {
  let overhang = 0;
  for (const { beat, notes, stemDirection, restStaffStep } of beats) {
    if (notes.length === 0) {
      overhang = Math.max(overhang, REST_CLEARANCE - getStaffStepY(side * restStaffStep));
      continue;
    }
    const { staffStep, accidental } = notes[side === 1 ? notes.length - 1 : 0];
    let clearance = accidental === null ? NOTEHEAD_CLEARANCE : ACCIDENTAL_CLEARANCE;
    if (stemDirection === side && (beat.duration > 1 || beat.grace)) {
      clearance = STEM_LENGTH + Math.max(0, getBeamCount(beat) - 2) * EXTRA_BEAM_LENGTH;
    }
    overhang = Math.max(overhang, clearance - getStaffStepY(side * staffStep));
  }
  return overhang;
}

function getNotationMargin(voices: readonly WrittenVoice[], side: Direction): number {
  let margin = MIN_NOTATION_MARGIN;
  for (const { beats, tupletGroups } of voices) {
    margin = Math.max(margin, getNotationOverhang(beats, side));
    for (const group of tupletGroups) {
      if (group[0].stemDirection !== side) continue;
      margin = Math.max(margin, getNotationOverhang(group, side) + TUPLET_HEIGHT);
    }
  }
  return margin;
}

function getTabRhythmHeight(voice: WrittenVoice): number {
  return TAB_RHYTHM_HEIGHT + (voice.tupletGroups.length > 0 ? TUPLET_HEIGHT : 0);
}

export function getBandHeights(voices: readonly WrittenVoice[], style: StaffStyle): BandHeights {
  const heights: BandHeights = {};
  for (const voice of voices) {
    for (const { beat } of voice.beats) {
      if (beat.chordName) heights.chord = BAND_HEIGHTS.chord;
      for (const note of beat.notes) {
        if (note.palmMute) heights.palmMute = BAND_HEIGHTS.palmMute;
        if (note.vibrato) heights.vibrato = BAND_HEIGHTS.vibrato;
        if (hasConnector(note) && !note.tieFromPrev) heights.technique ??= LEGATO_LABEL_HEIGHT;
        if (getBendSemitones(note) > 0) heights.technique = BEND_HEIGHT;
      }
    }
  }
  if (style.hasNotation) {
    heights.aboveNotation = getNotationMargin(voices, 1);
    heights.belowNotation = getNotationMargin(voices, -1);
  } else {
    for (const voice of voices) {
      heights[voice.side === 1 ? "upperRhythm" : "lowerRhythm"] = getTabRhythmHeight(voice);
    }
  }
  return heights;
}

export function stackBands(
  plans: readonly MeasurePlan[],
  style: StaffStyle,
): Pick<System, "bandTops" | "height"> {
  const minHeights: BandHeights = {};
  if (style.hasNotation) minHeights.notation = NOTATION_HEIGHT;
  if (style.hasTab) {
    minHeights.aboveTab = BAND_HEIGHTS.aboveTab;
    minHeights.tab = getTabHeight(style);
  }
  if (style.hasNotation && style.hasTab && style.clef === "treble") {
    minHeights.belowNotation = MIN_TREBLE_BOTTOM_MARGIN;
  }
  for (const { tempo, bar } of plans) {
    if (tempo) minHeights.tempo = BAND_HEIGHTS.tempo;
    if (bar.endings?.length || (bar.repeatCount ?? 0) > 2) minHeights.ending = BAND_HEIGHTS.ending;
  }

  const bandTops = {} as Record<Band, number>;
  let y = SYSTEM_TOP_PADDING;
  for (const band of style.hasTab ? BANDS_WITH_TAB : BANDS_WITHOUT_TAB) {
    let height = minHeights[band] ?? 0;
    for (const plan of plans) height = Math.max(height, plan.content.bandHeights[band] ?? 0);
    bandTops[band] = y;
    y += height;
  }
  return { bandTops, height: y + SYSTEM_BOTTOM_PADDING };
}
