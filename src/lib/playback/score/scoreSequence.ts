import type { Instrument } from "@/lib/instrument/geometry";
import { CLICK_PITCHES, type GuitarSound, type SoundName } from "@/lib/instrument/sounds";
import type { Sequence, SoundEvent } from "@/lib/playback/sequence";
import { getSoundingPitch } from "@/lib/score/harmonics";
import type { Note, Score, Track } from "@/lib/score/types";
import { getArticulation } from "./articulation";
import { listClicks } from "./clicks";
import { listTimedNotes, type TimedNote } from "./timedNotes";
import { getTickTimeSec, listBars, type ScoreTimeline, type TimedClick } from "./timeline";

/** The closed, pedal and open hi-hat, which stop each other. */
const HI_HAT_PITCHES = [42, 44, 46];
const BEAT_CLICK_GAIN = 0.7;
const PREVIEW_DURATION_SEC = 0.7;

export interface MixOptions {
  /** For guitar tracks without a sound of their own. */
  guitarSound: GuitarSound;
  /** Clicks through the music. A count-in always clicks. */
  click?: boolean;
  /** Silenced in addition to the tracks that the score mutes. Their solo flags are ignored. */
  mutedTrackIds?: readonly string[];
}

function getTrackSound(track: Track, guitarSound: GuitarSound): SoundName {
  return track.instrument === "guitar" ? (track.sound ?? guitarSound) : track.instrument;
}

/** Includes muted tracks and the click, so that switching them on during playback loads nothing. */
export function listScoreSounds(score: Score, guitarSound: GuitarSound): SoundName[] {
  return [...new Set(score.tracks.map((track) => getTrackSound(track, guitarSound))), "click"];
}

function listAudibleTracks(score: Score, mutedTrackIds: readonly string[]): Track[] {
  const tracks = score.tracks.filter((track) => !mutedTrackIds.includes(track.id) && !track.muted);
  const hasSolo = tracks.some((track) => track.solo);
  return tracks.filter((track) => (track.solo || !hasSolo) && track.volume !== 0);
}

function createNoteEvent(
  timedNote: Omit<TimedNote, "address" | "beat" | "passIndex">,
  track: Track,
  guitarSound: GuitarSound,
): SoundEvent {
  const { timeSec, pitch, note } = timedNote;
  const event = { timeSec, pitch, sound: getTrackSound(track, guitarSound) };
  const volume = track.volume ?? 1;
  if (track.instrument === "drums") {
    const chokeGroup = HI_HAT_PITCHES.includes(pitch) ? `${track.id}-hi-hat` : undefined;
    return { ...event, gain: volume, chokeGroup };
  }
  const articulation = getArticulation(timedNote);
  const chokeGroup = `${track.id}-${note.string}`;
  return { ...event, ...articulation, gain: articulation.gain * volume, chokeGroup };
}

function createClickEvent({ timeSec, isDownbeat }: TimedClick): SoundEvent {
  return isDownbeat
    ? { timeSec, sound: "click", pitch: CLICK_PITCHES.downbeat }
    : { timeSec, sound: "click", pitch: CLICK_PITCHES.beat, gain: BEAT_CLICK_GAIN };
}

function listBarClicks(timeline: ScoreTimeline, fromSec: number, toSec: number): TimedClick[] {
  return listBars(timeline, fromSec, toSec).flatMap((bar) =>
    listClicks(timeline.score, bar.measureIndex, bar.startTick, bar.endTick).map((click) => ({
      timeSec: getTickTimeSec(bar, click.tick),
      isDownbeat: click.isDownbeat,
    })),
  );
}

export function createScoreSequence(timeline: ScoreTimeline, mix: MixOptions): Sequence {
  const { guitarSound, click = false, mutedTrackIds = [] } = mix;
  const audibleTracks = listAudibleTracks(timeline.score, mutedTrackIds);

  function getEvents(fromSec: number, toSec: number): SoundEvent[] {
    const noteEvents = audibleTracks.flatMap((track) =>
      listTimedNotes(timeline, track.order, fromSec, toSec).map((timedNote) =>
        createNoteEvent(timedNote, track, guitarSound),
      ),
    );
    const barClicks = click ? listBarClicks(timeline, fromSec, toSec) : [];
    const clickEvents = [...timeline.countInClicks, ...barClicks]
      .filter(({ timeSec }) => timeSec >= fromSec && timeSec < toSec)
      .map(createClickEvent);
    return [...noteEvents, ...clickEvents].sort((left, right) => left.timeSec - right.timeSec);
  }

  return {
    sounds: listScoreSounds(timeline.score, guitarSound),
    getEvents,
    get durationSec() {
      return timeline.durationSec;
    },
  };
}

/** Creates the events that sound `notes` at once, as when they are entered. */
export function createPreviewEvents(
  notes: readonly Note[],
  track: Track,
  instrument: Instrument,
  guitarSound: GuitarSound,
): SoundEvent[] {
  return notes.map((note) => {
    const segment = { note, durationSec: PREVIEW_DURATION_SEC };
    const pitch = getSoundingPitch(note, instrument);
    const timedNote = { ...segment, timeSec: 0, pitch, previousNote: undefined };
    return createNoteEvent({ ...timedNote, segments: [segment] }, track, guitarSound);
  });
}
