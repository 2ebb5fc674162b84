import { findTupletGroups } from "@/lib/engraving/layout/rhythmGroups";
import { getTimeSignatureTicks, getVoices, getVoiceTicks } from "@/lib/score/time";
import type { Beat } from "@/lib/score/types";
import { writeHarmony } from "./harmony";
import { writeElement } from "./markup";
import {
  type MeasureContext,
  writeAttributes,
  writeLeftBarline,
  writeRightBarline,
  writeTempo,
} from "./measureFrame";
import { writeBeat } from "./note";

/** Writes one voice for the whole length of the bar, so that all parts stay aligned. */
function writeVoice(beats: readonly Beat[], voiceIndex: number, context: MeasureContext): string[] {
  const { track, index, instrument, key, barTicks } = context;
  const voiceNumber = voiceIndex + 1;
  const voice = writeElement("voice", voiceNumber);
  if (beats.length === 0) {
    return [`<note><rest measure="yes"/><duration>${barTicks}</duration>${voice}</note>`];
  }

  const nextMeasure = track.measures.at(index + 1);
  const beatAfterBar = nextMeasure && getVoices(nextMeasure).at(voiceIndex)?.at(0);
  const tupletGroups = findTupletGroups(beats.map((beat, beatIndex) => ({ beat, beatIndex })));
  const lines = beats.flatMap((beat, beatIndex) => [
    beat.chordName ? writeHarmony(beat.chordName) : "",
    ...writeBeat(beat, {
      trackIndex: track.order,
      voiceNumber,
      instrument,
      key,
      nextNotes: (beats[beatIndex + 1] ?? beatAfterBar)?.notes ?? [],
      startsTuplet: tupletGroups.some((group) => group[0].beatIndex === beatIndex),
      endsTuplet: tupletGroups.some((group) => group.at(-1)?.beatIndex === beatIndex),
    }),
  ]);

  const missingTicks = barTicks - getVoiceTicks(beats);
  if (missingTicks > 0)
    lines.push(`<forward><duration>${missingTicks}</duration>${voice}</forward>`);
  return lines;
}

export function writeMeasure(context: MeasureContext): string {
  const { score, track, index, barTicks } = context;
  const { timeSig, beats, secondVoice = [] } = track.measures[index];
  // Without `implicit`, some programs cut or pad a bar to its time signature.
  const isIrregular = score.bars[index].pickup || barTicks > getTimeSignatureTicks(timeSig);
  const measureNumber = score.bars[0].pickup ? index : index + 1;
  const backup = writeElement("backup", writeElement("duration", barTicks));
  const lines = [
    `<measure number="${measureNumber}"${isIrregular ? ' implicit="yes"' : ""}>`,
    writeLeftBarline(context),
    writeAttributes(context),
    writeTempo(context),
    ...writeVoice(beats, 0, context),
    ...(secondVoice.length > 0 ? [backup, ...writeVoice(secondVoice, 1, context)] : []),
    writeRightBarline(context),
    "</measure>",
  ];
  return lines.filter(Boolean).join("\n");
}
