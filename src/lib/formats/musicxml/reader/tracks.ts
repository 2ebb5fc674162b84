import type { BarSpan } from "@/lib/quantiser/types";
import { getVoices, getVoiceTicks } from "@/lib/score/time";
import type { Measure } from "@/lib/score/types";
import type { TrackDraft } from "../../conversion/assembleScore";
import type { ImportReport } from "../../types";
import { isShortBar } from "./bars";
import { attachChordSymbol, createBeats, padWithRests } from "./beats";
import { convertToDrumNotes, isDrumStaff } from "./drums";
import { placeNotes } from "./positions";
import type { Staff } from "./types";
import { arrangeVoices } from "./voices";

export function createTrackDraft(
  staff: Staff,
  name: string,
  bars: readonly BarSpan[],
  report: ImportReport,
): TrackDraft {
  const voicesByMeasure = arrangeVoices(staff, bars.length);
  const instrument = isDrumStaff(staff) ? null : placeNotes(staff, voicesByMeasure, bars, report);
  if (!instrument) convertToDrumNotes(voicesByMeasure.flat(2));

  const measures = voicesByMeasure.map(([firstVoice, secondVoice], index): Measure => {
    const { timeSig, startTick, endTick } = bars[index];
    const beats = createBeats(firstVoice);
    for (const chordSymbol of staff.measures[index]?.chordSymbols ?? []) {
      padWithRests(beats, endTick - startTick);
      attachChordSymbol(beats, chordSymbol);
    }
    return secondVoice
      ? { index, timeSig, beats, secondVoice: createBeats(secondVoice) }
      : { index, timeSig, beats };
  });

  return {
    name,
    measures,
    openPitches: instrument?.openPitches ?? null,
    hasStatedTuning: staff.hasFrets || staff.hasTabClef,
    capo: instrument?.capo,
    program: staff.part.program,
    volume: staff.part.volume,
  };
}

/** A pickup lasts as long as its longest voice, so one that ends in silence needs written rests. */
export function padPickups(tracks: readonly TrackDraft[], bars: readonly BarSpan[]): void {
  for (const [index, bar] of bars.entries()) {
    if (!isShortBar(bar)) continue;
    const [longestVoice] = tracks
      .flatMap((track) => getVoices(track.measures[index]))
      .sort((left, right) => getVoiceTicks(right) - getVoiceTicks(left));
    padWithRests(longestVoice, bar.endTick - bar.startTick);
  }
}
