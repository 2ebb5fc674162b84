import { getOrCreateMeasure } from "./parts";
import type { ChordSymbol, NoteEvent, Staff } from "./types";

export function listChordSymbols(events: readonly NoteEvent[]): ChordSymbol[] {
  return events.flatMap(({ startTick, chordName }) =>
    chordName ? [{ tick: startTick, name: chordName }] : [],
  );
}

/** Gives `target` the chord symbols of `source`, a staff that does not become a track. */
export function copyChordSymbols(source: Staff, target: Staff): void {
  source.measures.forEach((measure, index) => {
    if (!measure) return;
    const eventSymbols = listChordSymbols(Object.values(measure.eventsByVoice).flat());
    getOrCreateMeasure(target, index).chordSymbols.push(...measure.chordSymbols, ...eventSymbols);
  });
}
