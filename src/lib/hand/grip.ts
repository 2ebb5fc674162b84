import type { Fingering } from "@/lib/chords/types";
import { clampToRange } from "@/lib/common/math";
import { getFretX, getStringSpacingMm } from "@/lib/neck/dimensions";

const FINGERS_FROM_BRIDGE = [4, 3, 2, 1];
const IDEAL_FRET_DISTANCE_MM = 6;
const MAX_FRET_DISTANCE_FRACTION = 0.22;
const MIN_PREVIOUS_FRET_DISTANCE_MM = 2.5;
const FINGER_WIDTH_MM = 14;
/** Slanted fingers fit closer along the neck the further apart their strings are. */
const FINGER_SLANT = 0.4;
const SPACING_SCALES = [1, 0.9, 0.8, 0.7, 0.6, 0.5, 0.4, 0.3, 0.2];

/** Where one finger presses. More than one string makes it a barre. */
export interface FingerContact {
  finger: number;
  /** Counted from the nut. */
  fret: number;
  /** Ascending; 0 is the lowest string. */
  stringIndices: number[];
  x: number;
}

/** A fingering laid out on the neck. */
export interface Grip extends Fingering {
  capo: number;
  /** In finger order. */
  contacts: FingerContact[];
}

export function isBarre(contact: FingerContact): boolean {
  return contact.stringIndices.length > 1;
}

function listIdealContacts({ frets, fingers }: Fingering, capo: number): FingerContact[] {
  return FINGERS_FROM_BRIDGE.flatMap((finger) => {
    const stringIndices = [...frets.keys()].filter(
      (index) => fingers[index] === finger && frets[index] > 0,
    );
    if (stringIndices.length === 0) return [];
    const fret = capo + frets[stringIndices[0]];
    const fretWidthMm = getFretX(fret) - getFretX(fret - 1);
    const distanceMm = Math.min(IDEAL_FRET_DISTANCE_MM, fretWidthMm * MAX_FRET_DISTANCE_FRACTION);
    return [{ finger, fret, stringIndices, x: getFretX(fret) - distanceMm }];
  });
}

function getRequiredGapMm(
  contact: FingerContact,
  next: FingerContact,
  stringCount: number,
): number {
  const stringGap = next.stringIndices[0] - Math.max(...contact.stringIndices);
  const slantMm = stringGap * getStringSpacingMm(stringCount, contact.x) * FINGER_SLANT;
  return clampToRange(FINGER_WIDTH_MM - slantMm, FINGER_WIDTH_MM / 2, FINGER_WIDTH_MM);
}

/** Moves each finger back from its fret until it clears its neighbour on the bridge side. */
function staggerContacts(
  contacts: FingerContact[],
  stringCount: number,
  scale: number,
): FingerContact[] {
  const staggered: FingerContact[] = [];
  for (const contact of contacts) {
    const next = staggered.at(0);
    const maxX = next ? next.x - scale * getRequiredGapMm(contact, next, stringCount) : Infinity;
    staggered.unshift({ ...contact, x: Math.min(contact.x, maxX) });
  }
  return staggered;
}

function isWithinFret({ x, fret }: FingerContact): boolean {
  return x >= getFretX(fret - 1) + MIN_PREVIOUS_FRET_DISTANCE_MM;
}

/** Puts each finger just behind its fret, or as close as the fingers beside it allow. */
export function planGrip({ frets, fingers }: Fingering, capo: number): Grip {
  const idealContacts = listIdealContacts({ frets, fingers }, capo);
  let contacts: FingerContact[] = [];
  for (const scale of SPACING_SCALES) {
    contacts = staggerContacts(idealContacts, frets.length, scale);
    if (contacts.every(isWithinFret)) break;
  }
  return { frets, fingers, capo, contacts };
}
