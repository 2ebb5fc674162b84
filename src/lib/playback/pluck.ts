import { type NeckPosition, getPitchAt, type Instrument } from "@/lib/instrument/geometry";
import type { GuitarSound, SoundName } from "@/lib/instrument/sounds";
import { isBassInstrument } from "@/lib/instrument/tuning";
import type { SoundEvent } from "./sequence";

/** The time between neighbouring strings in an ordinary strum. */
export const STRUM_INTERVAL_SEC = 0.035;

export function getInstrumentSound(instrument: Instrument, guitarSound: GuitarSound): SoundName {
  return isBassInstrument(instrument) ? "bass" : guitarSound;
}

/** Creates the events that pluck `positions` in order, `intervalSec` apart: a strum or a scale. */
export function createPluckEvents(
  positions: readonly NeckPosition[],
  instrument: Instrument,
  guitarSound: GuitarSound,
  intervalSec: number = STRUM_INTERVAL_SEC,
): SoundEvent[] {
  return positions.map((position, index) => ({
    timeSec: index * intervalSec,
    sound: getInstrumentSound(instrument, guitarSound),
    pitch: getPitchAt(instrument, position),
    chokeGroup: `string-${position.string}`,
  }));
}
