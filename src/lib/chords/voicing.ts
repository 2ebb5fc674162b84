import {
  type NeckPosition,
  getPitchAt,
  type Instrument,
  MAX_FRET,
} from "@/lib/instrument/geometry";
import type { Barre, Fingering } from "./types";

export const MUTED_FRET = -1;
export const FINGER_COUNT = 4;

/** A shape that ends within this many frets of the nut is drawn from the nut. */
export const NUT_POSITION_FRET_COUNT = 4;

/** A voicing belongs to the region that contains its lowest held fret. */
export const NECK_REGIONS = {
  low: { firstFret: 0, lastFret: 4 },
  middle: { firstFret: 5, lastFret: 8 },
  high: { firstFret: 9, lastFret: MAX_FRET },
};

/** Lists the sounding strings in the order of a downward strum, lowest string first. */
export function getVoicingPositions({ frets }: Pick<Fingering, "frets">): NeckPosition[] {
  return frets
    .map((fret, index) => ({ string: frets.length - index, fret }))
    .filter(({ fret }) => fret !== MUTED_FRET);
}

/** Lists the pitches that `voicing` sounds, lowest string first. */
export function getVoicingPitches(
  voicing: Pick<Fingering, "frets">,
  instrument: Instrument,
): number[] {
  return getVoicingPositions(voicing).map((position) => getPitchAt(instrument, position));
}

export function getBarres({ frets, fingers }: Fingering): Barre[] {
  const barres: Barre[] = [];
  for (let finger = 1; finger <= FINGER_COUNT; finger++) {
    const lowestIndex = fingers.indexOf(finger);
    const highestIndex = fingers.lastIndexOf(finger);
    if (lowestIndex === highestIndex) continue;
    barres.push({
      finger,
      fret: frets[lowestIndex],
      firstString: frets.length - highestIndex,
      lastString: frets.length - lowestIndex,
    });
  }
  return barres;
}

/** Returns the lowest fret that a finger holds, or 0 when no string is fretted. */
export function getLowestFret(frets: readonly number[]): number {
  const heldFrets = frets.filter((fret) => fret > 0);
  return heldFrets.length > 0 ? Math.min(...heldFrets) : 0;
}

export function getBaseFret(frets: readonly number[]): number {
  return Math.max(...frets) <= NUT_POSITION_FRET_COUNT ? 1 : getLowestFret(frets);
}

/** Formats `frets` as players write them: "x32010", or "x-10-12-12-12-10" past the 9th fret. */
export function formatFrets(frets: readonly number[]): string {
  const separator = frets.some((fret) => fret > 9) ? "-" : "";
  return frets.map((fret) => (fret === MUTED_FRET ? "x" : fret)).join(separator);
}

/** The inverse of `formatFrets`. */
export function parseFrets(text: string): number[] {
  const tokens = text.split(text.includes("-") ? "-" : "");
  return tokens.map((token) => (token === "x" ? MUTED_FRET : Number(token)));
}

/** Formats the frets, then the fingers, as the bundled data stores them: "x02210 002310". */
export function formatFingering({ frets, fingers }: Fingering): string {
  return `${formatFrets(frets)} ${fingers.join("")}`;
}

/** The inverse of `formatFingering`. */
export function parseFingering(text: string): Fingering {
  const [fretText, fingerText] = text.split(" ");
  return { frets: parseFrets(fretText), fingers: fingerText.split("").map(Number) };
}
