import { TICKS_PER_QUARTER, TICKS_PER_WHOLE } from "@/lib/score/time";
import type { Beat, Measure } from "@/lib/score/types";
import { createCells, estimateTimingSpread, listGrids } from "./grids";
import { notateVoice } from "./notateVoice";
import { groupStrums, snapOnsets } from "./onsets";
import { snapReleases, splitVoices } from "./releases";
import type { QuantiserOptions, TimedNote } from "./types";

const FINEST_RELEASE_DURATION = 16;

function hasNotes(beats: readonly Beat[]): boolean {
  return beats.some((beat) => beat.notes.length > 0);
}

/** Writes timed `notes` as measures that add up, on a straight or tuplet grid chosen per beat. */
export function quantiseNotes<Item extends TimedNote>(
  notes: readonly Item[],
  options: QuantiserOptions<Item>,
): Measure[] {
  const {
    bars,
    createNotes,
    finestDuration = 64,
    allowTuplets = true,
    minRestTicks = TICKS_PER_QUARTER / 2,
    timingSpreadTicks = estimateTimingSpread(notes),
    isPercussive = false,
    useSecondVoice = false,
  } = options;

  const cells = createCells(bars);
  const grids = listGrids(finestDuration, allowTuplets);
  const chords = snapOnsets(groupStrums(notes, timingSpreadTicks), cells, grids, timingSpreadTicks);
  const voices = useSecondVoice ? splitVoices(chords) : [chords];
  const releaseStepTicks = TICKS_PER_WHOLE / Math.min(finestDuration, FINEST_RELEASE_DURATION);
  for (const voice of voices) {
    snapReleases(voice, cells, { releaseStepTicks, minRestTicks, isPercussive });
  }

  const allChords = voices.flat().sort((left, right) => left.startTick - right.startTick);
  const scoreNotes = createNotes(allChords);
  const notesByChord = new Map(allChords.map((chord, index) => [chord, scoreNotes[index]]));
  const [firstVoice, secondVoice] = voices.map((voice) => {
    const scoreChords = voice
      .map((chord) => ({ ...chord, notes: notesByChord.get(chord) ?? [] }))
      .filter((chord) => chord.notes.length > 0);
    return notateVoice(scoreChords, bars, cells);
  });

  return bars.map(({ timeSig }, index) => ({
    index,
    timeSig,
    beats: firstVoice[index],
    ...(secondVoice && hasNotes(secondVoice[index]) && { secondVoice: secondVoice[index] }),
  }));
}
