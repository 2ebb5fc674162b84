export const MAX_FRET = 24;
export const MAX_CAPO_FRET = 12;
export const MIN_STRING_COUNT = 4;
export const MAX_STRING_COUNT = 7;

export interface Instrument {
  /** Open-string pitches without the capo, string 1 (the highest) first. */
  openPitches: readonly number[];
  /** The capo's fret, or 0 for none. */
  capo: number;
}

export interface NeckPosition {
  /** String 1 is the highest. */
  string: number;
  /** Counted from the capo; 0 is the open string. */
  fret: number;
}

export function getPitchAt(instrument: Instrument, position: NeckPosition): number {
  return instrument.openPitches[position.string - 1] + instrument.capo + position.fret;
}

/** Lists every position that sounds `pitch`, string 1 first. */
export function findPositions(
  instrument: Instrument,
  pitch: number,
  maxFret: number = MAX_FRET,
): NeckPosition[] {
  const positions: NeckPosition[] = [];
  for (let index = 0; index < instrument.openPitches.length; index++) {
    const fret = pitch - instrument.openPitches[index] - instrument.capo;
    if (fret >= 0 && fret <= maxFret) positions.push({ string: index + 1, fret });
  }
  return positions;
}

export function isSameInstrument(left: Instrument, right: Instrument): boolean {
  return left.capo === right.capo && left.openPitches.join() === right.openPitches.join();
}

export function isSamePosition(left: NeckPosition, right: NeckPosition): boolean {
  return left.string === right.string && left.fret === right.fret;
}

/** Returns how many inlay dots mark `fret`: one at 3, 5, 7 and 9, two at the octave. */
export function getInlayCount(fret: number): number {
  if (fret > 0 && fret % 12 === 0) return 2;
  return [3, 5, 7, 9].includes(fret % 12) ? 1 : 0;
}

/** The left-handed mirror: reflects a coordinate, not a drawing, so that text stays readable. */
export function mirrorCoordinate(coordinate: number, extent: number, leftHanded: boolean): number {
  return leftHanded ? extent - coordinate : coordinate;
}
