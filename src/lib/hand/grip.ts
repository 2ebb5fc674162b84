import type { Fingering } from "@/lib/chords/types";
import { clampToRange } from "@/lib/common/math";
import { getFretX, getStringSpacingMm } from "@/lib/neck/dimensions";
import { lerp } from "@/lib/neck/linearAlgebra";

const FINGERS_FROM_BRIDGE = [4, 3, 2, 1];
const IDEAL_FRET_DISTANCE_MM = 6;
const MAX_FRET_DISTANCE_FRACTION = 0.19;
const MIN_PREVIOUS_FRET_DISTANCE_MM = 2.5;
const MIN_GAP_MM = 7.5;
const FINGER_WIDTH_MM = 15;
/** Slanted fingers fit closer along the neck the further apart their strings are. */
const FINGER_SLANT = 0.6;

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
  /** From the nut towards the bridge. */
  contacts: FingerContact[];
}

export function isBarring({ contacts }: Grip, finger: number): boolean {
  return contacts.some((contact) => contact.finger === finger && contact.stringIndices.length > 1);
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
  return clampToRange(FINGER_WIDTH_MM - slantMm, MIN_GAP_MM, FINGER_WIDTH_MM);
}

/**
 * Moves each finger on one fret back until it clears its neighbour on the bridge side. Where the
 * fret is too narrow for that, all the distances shrink alike.
 */
function staggerContacts(
  contacts: FingerContact[],
  neighbor: FingerContact | undefined,
  stringCount: number,
): FingerContact[] {
  const [{ fret, x: idealX }] = contacts;
  const staggered: FingerContact[] = [];
  for (const contact of contacts) {
    const next = staggered.at(0) ?? neighbor;
    const maxX = next ? next.x - getRequiredGapMm(contact, next, stringCount) : idealX;
    staggered.unshift({ ...contact, x: Math.min(idealX, maxX) });
  }
  const availableMm = idealX - getFretX(fret - 1) - MIN_PREVIOUS_FRET_DISTANCE_MM;
  const scale = Math.min(1, availableMm / (idealX - staggered[0].x));
  return staggered.map((contact) => ({ ...contact, x: lerp(idealX, contact.x, scale) }));
}

/** Puts each finger just behind its fret, or as close as the fingers beside it allow. */
export function planGrip({ frets, fingers }: Fingering, capo: number): Grip {
  const idealContacts = listIdealContacts({ frets, fingers }, capo);
  const contacts: FingerContact[] = [];
  for (const fret of new Set(idealContacts.map((contact) => contact.fret))) {
    const fretContacts = idealContacts.filter((contact) => contact.fret === fret);
    contacts.unshift(...staggerContacts(fretContacts, contacts.at(0), frets.length));
  }
  return { frets, fingers, capo, contacts };
}
