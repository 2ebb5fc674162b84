import type { Instrument } from "@/lib/instrument/geometry";
import { getSoundingPitch } from "@/lib/score/harmonics";
import { getNotePitch, getTrackInstrument } from "@/lib/score/pitches";
import type { BeatAddress, Note } from "@/lib/score/types";
import { listTimedBeats, MAX_GRACE_LEAD_SEC, type TimedBeat } from "./timedBeats";
import { listBars, type ScoreTimeline, type TimedBar } from "./timeline";

/** A struck note. Notes that are tied to it lengthen it and are not listed themselves. */
export interface TimedNote extends TimedBeat {
  note: Note;
  /** The MIDI pitch heard before any bend, or the General MIDI drum number. */
  pitch: number;
  /** The note on the same string in the preceding beat, from which a slide starts. */
  previousNote: Note | undefined;
  /** `note` followed by the notes tied to it, each with its own written duration. */
  segments: { note: Note; durationSec: number }[];
}

type VoiceAddress = Pick<BeatAddress, "trackIndex" | "voiceIndex">;

/** Yields the beats after `bar` until the voice has an empty measure or the loop starts again. */
function* iterateLaterBeats(
  timeline: ScoreTimeline,
  bar: TimedBar,
  voice: VoiceAddress,
  remainingBeats: readonly TimedBeat[],
): Generator<TimedBeat> {
  yield* remainingBeats;
  let nextBar = timeline.getBar(bar.index + 1);
  for (; nextBar?.passIndex === bar.passIndex; nextBar = timeline.getBar(nextBar.index + 1)) {
    const timedBeats = listTimedBeats(timeline, nextBar, voice);
    if (timedBeats.length === 0) return;
    yield* timedBeats;
  }
}

function isTiedTo(note: Note, previousNote: Note, instrument: Instrument): boolean {
  return (
    note.tieFromPrev && getNotePitch(note, instrument) === getNotePitch(previousNote, instrument)
  );
}

function listTiedSegments(
  note: Note,
  laterBeats: Iterable<TimedBeat>,
  instrument: Instrument,
): TimedNote["segments"] {
  const segments: TimedNote["segments"] = [];
  for (const { beat, durationSec } of laterBeats) {
    const tiedNote = beat.notes.find((candidate) => isTiedTo(candidate, note, instrument));
    if (!tiedNote) break;
    segments.push({ note: tiedNote, durationSec });
  }
  return segments;
}

function listVoiceNotes(
  timeline: ScoreTimeline,
  bar: TimedBar,
  voice: VoiceAddress,
  instrument: Instrument,
): TimedNote[] {
  const timedBeats = listTimedBeats(timeline, bar, voice);
  if (timedBeats.length === 0) return [];
  const previousBar = timeline.getBar(bar.index - 1);
  const earlierBeats =
    previousBar?.passIndex === bar.passIndex ? listTimedBeats(timeline, previousBar, voice) : [];

  return timedBeats.flatMap((timedBeat, index) => {
    const previousNotes = (timedBeats[index - 1] ?? earlierBeats.at(-1))?.beat.notes ?? [];
    const struckNotes = timedBeat.beat.notes.filter(
      (note) => !previousNotes.some((previousNote) => isTiedTo(note, previousNote, instrument)),
    );
    return struckNotes.map((note) => {
      const laterBeats = iterateLaterBeats(timeline, bar, voice, timedBeats.slice(index + 1));
      const segments = [
        { note, durationSec: timedBeat.durationSec },
        ...listTiedSegments(note, laterBeats, instrument),
      ];
      return {
        ...timedBeat,
        note,
        pitch: getSoundingPitch(note, instrument),
        previousNote: previousNotes.find(({ string }) => string === note.string),
        segments,
        durationSec: segments.reduce((sum, segment) => sum + segment.durationSec, 0),
      };
    });
  });
}

/** Lists a track's notes with `fromSec <= timeSec < toSec`, in time order. A loop needs `toSec`. */
export function listTimedNotes(
  timeline: ScoreTimeline,
  trackIndex: number,
  fromSec: number = 0,
  toSec: number = timeline.durationSec,
): TimedNote[] {
  const { score, tunings } = timeline;
  const instrument = getTrackInstrument(score, score.tracks[trackIndex], tunings);
  return listBars(timeline, fromSec, toSec + MAX_GRACE_LEAD_SEC)
    .flatMap((bar) => [
      ...listVoiceNotes(timeline, bar, { trackIndex, voiceIndex: 0 }, instrument),
      ...listVoiceNotes(timeline, bar, { trackIndex, voiceIndex: 1 }, instrument),
    ])
    .filter(({ timeSec }) => timeSec >= fromSec && timeSec < toSec)
    .sort((left, right) => left.timeSec - right.timeSec);
}
