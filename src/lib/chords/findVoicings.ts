import { type Instrument, isSameInstrument } from "@/lib/instrument/geometry";
import { createInstrument, STANDARD_TUNING } from "@/lib/instrument/tuning";
import { createVoicing } from "./createVoicing";
import { generateFingerings } from "./generator/generateFingerings";
import type { Chord, ChordVoicing } from "./types";

const STANDARD_INSTRUMENT = createInstrument(STANDARD_TUNING);

let bundledVoicings: typeof import("./bundledVoicings") | undefined;

/** Loads the bundled voicings, after which `findVoicings` is a look-up in standard tuning. */
export async function loadBundledVoicings(): Promise<void> {
  bundledVoicings ??= await import("./bundledVoicings");
}

/**
 * Lists the voicings of `chord` in display order, the usual shape first. The bundle holds the
 * generator's own output, so the result is the same whether or not it has loaded.
 */
export function findVoicings(chord: Chord, instrument: Instrument): ChordVoicing[] {
  const bundledFingerings = isSameInstrument(instrument, STANDARD_INSTRUMENT)
    ? bundledVoicings?.findBundledFingerings(chord)
    : undefined;
  const fingerings = bundledFingerings ?? generateFingerings(chord, instrument);
  return fingerings.map((fingering) => createVoicing(chord, fingering));
}
