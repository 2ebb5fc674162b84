import type { Score } from "@/lib/score/types";
import { canTieNote } from "./notes";
import { getVoice, mapSharing, mergeFields, replaceVoice, type VoiceAddress } from "./voices";

/** The first beat of a later ending is tied to a measure other than the one written before it. */
function startsLaterEnding({ bars }: Score, measureIndex: number): boolean {
  const previousEndings = bars[measureIndex - 1]?.endings?.join();
  const endings = bars[measureIndex].endings?.join();
  return previousEndings !== undefined && endings !== undefined && endings !== previousEndings;
}

function clearVoiceTies(score: Score, voiceAddress: VoiceAddress): Score {
  const keepsFirstBeat = startsLaterEnding(score, voiceAddress.measureIndex);
  const beats = mapSharing(getVoice(score, voiceAddress), (beat, beatIndex) => {
    if (keepsFirstBeat && beatIndex === 0) return beat;
    const notes = mapSharing(beat.notes, (note) =>
      note.tieFromPrev && !canTieNote(score, { ...voiceAddress, beatIndex }, note)
        ? { ...note, tieFromPrev: false }
        : note,
    );
    return mergeFields(beat, { notes });
  });
  return replaceVoice(score, voiceAddress, beats);
}

/** Unties the notes of the given measures that no longer follow the same note. */
export function clearBrokenTies(
  score: Score,
  trackIndex: number,
  measureIndices: readonly number[],
): Score {
  let editedScore = score;
  for (const measureIndex of measureIndices) {
    if (measureIndex >= score.bars.length) continue;
    editedScore = clearVoiceTies(editedScore, { trackIndex, measureIndex, voiceIndex: 0 });
    editedScore = clearVoiceTies(editedScore, { trackIndex, measureIndex, voiceIndex: 1 });
  }
  return editedScore;
}
