import { createSubJob } from "@/lib/jobs/job";
import { getRequiredEndTick } from "@/lib/quantiser/bars";
import { quantiseNotes } from "@/lib/quantiser/quantiseNotes";
import type { BarSpan } from "@/lib/quantiser/types";
import { assembleScore, createImportReport, type TrackDraft } from "../conversion/assembleScore";
import { assignStrings, collectBeatNotes } from "../conversion/assignStrings";
import { chooseInstrument } from "../conversion/chooseInstrument";
import { UnreadableFileError } from "../errors";
import { assertFileSize, assertTrackCount, MAX_MIDI_FILE_MEGABYTES } from "../limits";
import type { ImportContext, ImportReport, ImportResult } from "../types";
import { collectEvents } from "./collectEvents";
import { parseMidiFile } from "./parseMidiFile";
import { createBars, createBarSpans } from "./readBars";
import { type PlayedChannel, readChannel } from "./readChannel";

const PARSE_PROGRESS_FRACTION = 0.3;

function createTrackDraft(
  { name, isDrums, notes, program, volume }: PlayedChannel,
  bars: readonly BarSpan[],
  report: ImportReport,
): TrackDraft {
  const pitches = notes.map(({ pitch }) => pitch);
  const instrument = isDrums ? null : chooseInstrument(pitches, program);
  const measures = quantiseNotes(notes, {
    bars,
    isPercussive: isDrums,
    useSecondVoice: !isDrums,
    createNotes(chords) {
      if (instrument) assignStrings(chords, instrument, report);
      return chords.map((chord) => collectBeatNotes(chord.notes));
    },
  });
  return { name, measures, openPitches: instrument?.openPitches ?? null, program, volume };
}

export async function readMidi(bytes: Uint8Array, context: ImportContext): Promise<ImportResult> {
  assertFileSize(bytes.length, MAX_MIDI_FILE_MEGABYTES);
  const parseJob = createSubJob(context.job, 0, PARSE_PROGRESS_FRACTION);
  const file = await parseMidiFile(bytes, parseJob);
  const song = collectEvents(file.header, file.tracks);
  if (song.channels.length === 0) throw new UnreadableFileError("noMusic");
  assertTrackCount(song.channels.length);

  const channels = song.channels.map(readChannel);
  const endTick = Math.max(...channels.map(({ notes }) => getRequiredEndTick(notes)));
  const barSpans = createBarSpans(song.timeSigs, endTick);
  const report = createImportReport();
  const trackJob = createSubJob(context.job, PARSE_PROGRESS_FRACTION, 1);
  const tracks: TrackDraft[] = [];
  for (const channel of channels) {
    await trackJob.reportProgress(tracks.length / channels.length);
    tracks.push(createTrackDraft(channel, barSpans, report));
  }
  const bars = createBars(song, barSpans);
  return assembleScore({ title: song.title, bars, tracks, report }, context);
}
