import { createBandEvents } from "@/lib/backing/band";
import { createRange } from "@/lib/common/math";
import { CLICK_PITCHES, type SoundName } from "@/lib/instrument/sounds";
import type { Sequence, SoundEvent } from "@/lib/playback/sequence";
import { countBeats, listAccents } from "./setup";
import { getStepOffsetBeats } from "./swing";
import {
  type Arrangement,
  getBarKind,
  getBeatDurationSec,
  listBeats,
  type MetronomeBeat,
  type MetronomeTimeline,
} from "./timeline";

/** An accent peaks just under the limiter's knee, 6 dB above a plain beat. */
const CLICK_GAINS = { accented: 1.9, plain: 0.95, subdivision: 0.45 };
/** With a groove the click is a guide, and the band needs the headroom. */
const GROOVE_CLICK_SCALE = 0.4;

function getStepTimeSec(beat: MetronomeBeat, stepIndex: number, stepsPerBeat: number): number {
  const offsetBeats = getStepOffsetBeats(beat.arrangement, stepIndex, stepsPerBeat);
  return beat.timeSec + offsetBeats * getBeatDurationSec(beat);
}

function createClick(beat: MetronomeBeat, stepIndex: number, gain: number): SoundEvent {
  const { groove, subdivision } = beat.arrangement;
  const beatPitch = beat.beatIndex === 0 ? CLICK_PITCHES.downbeat : CLICK_PITCHES.beat;
  return {
    timeSec: getStepTimeSec(beat, stepIndex, subdivision),
    sound: "click",
    pitch: stepIndex === 0 ? beatPitch : CLICK_PITCHES.subdivision,
    gain: groove ? gain * GROOVE_CLICK_SCALE : gain,
    bus: "click",
  };
}

function createCountInClick(beat: MetronomeBeat): SoundEvent {
  const click = createClick(beat, 0, CLICK_GAINS[beat.beatIndex === 0 ? "accented" : "plain"]);
  // A band is counted in even when the mix has the click turned off.
  return beat.arrangement.groove ? { ...click, bus: undefined } : click;
}

function createClickEvents(beat: MetronomeBeat): SoundEvent[] {
  const accent = listAccents(beat.arrangement)[beat.beatIndex];
  if (accent === "silent") return [];
  return createRange(0, beat.arrangement.subdivision - 1).map((stepIndex) =>
    createClick(beat, stepIndex, CLICK_GAINS[stepIndex === 0 ? accent : "subdivision"]),
  );
}

function createGrooveEvents(beat: MetronomeBeat): SoundEvent[] {
  const { groove, chords, fillInterval } = beat.arrangement;
  if (!groove) return [];
  const stepsPerBar = countBeats(groove.timeSig) * groove.subdivision;
  return createRange(0, groove.subdivision - 1).flatMap((stepOffset) => {
    const timeSec = getStepTimeSec(beat, stepOffset, groove.subdivision);
    const step = {
      timeSec,
      barIndex: beat.barIndex - beat.formStartBarIndex,
      stepIndex: beat.beatIndex * groove.subdivision + stepOffset,
      stepsPerBar,
      getDurationSec: (stepCount: number) =>
        getStepTimeSec(beat, stepOffset + stepCount, groove.subdivision) - timeSec,
    };
    return createBandEvents({ groove, chords, fillInterval }, step);
  });
}

function createBeatEvents(timeline: MetronomeTimeline, beat: MetronomeBeat): SoundEvent[] {
  const barKind = getBarKind(timeline, beat);
  if (barKind === "countIn") return [createCountInClick(beat)];
  if (barKind === "silent") return [];
  return [...createClickEvents(beat), ...createGrooveEvents(beat)];
}

export function listArrangementSounds({ groove, chords }: Arrangement): SoundName[] {
  if (!groove) return ["click"];
  return chords.length > 0 ? ["click", "drums", "bass", groove.guitarSound] : ["click", "drums"];
}

export function createMetronomeSequence(timeline: MetronomeTimeline): Sequence {
  return {
    sounds: listArrangementSounds(timeline.sections[0].arrangement),
    durationSec: Infinity,
    getEvents: (fromSec, toSec) =>
      listBeats(timeline, fromSec, toSec)
        .flatMap((beat) => createBeatEvents(timeline, beat))
        .filter(({ timeSec }) => timeSec >= fromSec && timeSec < toSec)
        .sort((left, right) => left.timeSec - right.timeSec),
  };
}
