import type { Score } from "@/lib/score/types";
import { canTieNote } from "./notes";
import { getVoice, mapSharing, mergeFields, replaceVoice, type VoiceAddress } from "./voices";

function clearVoiceTies(score: Score, voiceAddress: VoiceAddress): Score {
  // The first beat of a later ending is tied to a measure other than the one written before it.
  const startsEnding = score.bars[voiceAddress.measureIndex].endings !== undefined;
  const beats = mapSharing(getVoice(score, voiceAddress), (beat, beatIndex) => {
    if (startsEnding && beatIndex === 0) return beat;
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
