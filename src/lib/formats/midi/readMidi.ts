import { createSubJob } from "@/lib/jobs/job";
import { getRequiredEndTick } from "@/lib/quantiser/bars";
import { quantiseNotes } from "@/lib/quantiser/quantiseNotes";
import type { BarSpan } from "@/lib/quantiser/types";
import { assembleScore, createImportReport, type TrackDraft } from "../conversion/assembleScore";
import { assignStrings, collectBeatNotes } from "../conversion/assignStrings";
import { chooseInstrument } from "../conversion/chooseInstrument";
import { assertFileSize, assertTrackCount, MAX_MIDI_FILE_MEGABYTES } from "../limits";
import type { ImportContext, ImportReport, ImportResult } from "../types";
import { groupByChannel } from "./groupByChannel";
import { parseMidiFile } from "./parseMidiFile";
import { createBars, createBarSpans } from "./readBars";
import { type PlayedChannel, readChannel } from "./readChannel";
import { readSongChanges } from "./readSongChanges";
import { countEvents, readNames } from "./timedEvents";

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
  const song = readSongChanges(file);
  // Laying out the bars refuses a file past the length limits before its notes are read.
  createBarSpans(song.timeSigs, song.lastOnsetTick);
  await parseJob.reportProgress(1);

  const { title, trackNames } = readNames(file);
  const channelEvents = groupByChannel(file);
  assertTrackCount(channelEvents.length);
  const channels = channelEvents.map((events) =>
    readChannel(events, trackNames[events.trackIndex]),
  );
  const endTick = Math.max(...channels.map(({ notes }) => getRequiredEndTick(notes)));
  const barSpans = createBarSpans(song.timeSigs, endTick);
  const report = createImportReport();
  report.omittedLyricCount = countEvents(file, "lyrics");
  report.omittedMarkingCount = countEvents(file, "marker");
  const trackJob = createSubJob(context.job, PARSE_PROGRESS_FRACTION, 1);
  const tracks: TrackDraft[] = [];
  for (const channel of channels) {
    await trackJob.reportProgress(tracks.length / channels.length);
    tracks.push(createTrackDraft(channel, barSpans, report));
  }
  const bars = createBars(song, barSpans);
  return assembleScore({ title, bars, tracks, report }, context);
}
