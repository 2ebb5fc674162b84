// Neck space, in millimetres: x runs from the nut to the bridge, y from the lowest string to the
// highest and z out of the fretboard. String index 0 is the lowest string.
import { createRange } from "@/lib/common/math";
import { MAX_FRET } from "@/lib/instrument/geometry";
import { lerp, smoothstep, Vector3 } from "./linearAlgebra";

export const SCALE_LENGTH_MM = 628;
export const FRET_HEIGHT_MM = 1.2;
export const FRETBOARD_THICKNESS_MM = 5.5;
export const NUT_LENGTH_MM = 5;
const NUT_STRING_HEIGHT_MM = 2;
const BRIDGE_STRING_HEIGHT_MM = 4.6;
export const CAPO_RADIUS_MM = 5;
export const NECK_END_X = getFretX(MAX_FRET) + 10;

const STRING_MARGIN_MM = 3.9;
const MAX_BASS_STRING_COUNT = 5;
const GUITAR_STRINGS = {
  nutSpacingMm: 7.2,
  bridgeSpacingMm: 10.8,
  highestFirstGaugesMm: [0.33, 0.43, 0.66, 0.89, 1.14, 1.42, 1.68],
};
const BASS_STRINGS = {
  nutSpacingMm: 9.4,
  bridgeSpacingMm: 14,
  highestFirstGaugesMm: [1.02, 1.4, 1.9, 2.41, 2.9],
};

const NUT_DEPTH_MM = 20.5;
const DEPTH_TAPER = 0.009;
const HEADSTOCK_THICKNESS_MM = 14;
export const HEADSTOCK_SLOPE = 0.2;
export const FIRST_TUNER_X = -62;
export const TUNER_SPACING_MM = 36;
const OUTLINE_SEGMENT_COUNT = 24;

function getStringSet(stringCount: number): typeof GUITAR_STRINGS {
  return stringCount <= MAX_BASS_STRING_COUNT ? BASS_STRINGS : GUITAR_STRINGS;
}

/** Returns the equal-tempered position of a fret wire; fret 0 is the nut. */
export function getFretX(fret: number): number {
  return SCALE_LENGTH_MM * (1 - 2 ** (-fret / 12));
}

export function getCapoCenter(capo: number): Vector3 {
  return new Vector3(getFretX(capo) - CAPO_RADIUS_MM - 2, 0, FRET_HEIGHT_MM + CAPO_RADIUS_MM);
}

export function getStringSpacingMm(stringCount: number, x: number): number {
  const { nutSpacingMm, bridgeSpacingMm } = getStringSet(stringCount);
  return lerp(nutSpacingMm, bridgeSpacingMm, x / SCALE_LENGTH_MM);
}

export function getStringY(stringCount: number, stringIndex: number, x: number): number {
  return (stringIndex - (stringCount - 1) / 2) * getStringSpacingMm(stringCount, x);
}

/** Returns the height of an open string above the fretboard. */
export function getStringZ(x: number): number {
  return lerp(NUT_STRING_HEIGHT_MM, BRIDGE_STRING_HEIGHT_MM, x / SCALE_LENGTH_MM);
}

export function getStringGaugeMm(stringCount: number, stringIndex: number): number {
  return getStringSet(stringCount).highestFirstGaugesMm[stringCount - 1 - stringIndex];
}

export function getHeadstockEndX(stringCount: number): number {
  return FIRST_TUNER_X - Math.ceil(stringCount / 2) * TUNER_SPACING_MM + 6;
}

export function getHalfWidthMm(stringCount: number, x: number): number {
  const halfWidthMm = getStringY(stringCount, stringCount - 1, Math.max(0, x)) + STRING_MARGIN_MM;
  if (x >= 0) return halfWidthMm;
  const flareMm = 13 * smoothstep(-x, 10, 52);
  const waistMm = 2.5 * smoothstep(-x, 48, 90);
  const crownMm = 7 * smoothstep(-x, 85, 190);
  return halfWidthMm + flareMm - waistMm + crownMm;
}

/** Returns the top of the neck's wood: under the fretboard, then the angled headstock's face. */
export function getWoodTopZ(x: number): number {
  return -FRETBOARD_THICKNESS_MM + Math.min(0, x + NUT_LENGTH_MM) * HEADSTOCK_SLOPE;
}

export function getWoodThicknessMm(x: number): number {
  const neckThicknessMm = NUT_DEPTH_MM - FRETBOARD_THICKNESS_MM + x * DEPTH_TAPER;
  return Math.max(HEADSTOCK_THICKNESS_MM, neckThicknessMm);
}

/**
 * Returns the wood's cross-section from the treble edge round the back to the bass edge: half an
 * ellipse on the neck, which squares off into the headstock.
 */
export function getBackOutline(stringCount: number, x: number): Vector3[] {
  const halfWidthMm = getHalfWidthMm(stringCount, x);
  const exponent = lerp(1, 0.2, smoothstep(-x, 12, 50));
  return createRange(0, OUTLINE_SEGMENT_COUNT).map((index) => {
    const angle = (Math.PI * index) / OUTLINE_SEGMENT_COUNT;
    const cosine = Math.cos(angle);
    const y = halfWidthMm * Math.sign(cosine) * Math.abs(cosine) ** exponent;
    return new Vector3(x, y, getWoodTopZ(x) - getWoodThicknessMm(x) * Math.sin(angle) ** exponent);
  });
}
