import type { PitchCurvePoint, PlayOptions } from "@/lib/playback/audioOutput";
import { isLegatoTechnique } from "@/lib/score/noteLinks";
import { getBendSemitones } from "@/lib/score/pitches";
import type { TimedNote } from "./timedNotes";

const SLIDE_DURATION_SEC = 0.09;
/** A slide without a note before it comes from this far below. */
const SLIDE_IN_FRET_COUNT = 2;
const BEND_DURATION_SEC = 0.2;
const VIBRATO_HALF_CYCLE_SEC = 0.09;
const VIBRATO_DEPTH_SEMITONES = 0.4;
/** No sample rings for longer. */
const MAX_VIBRATO_SEC = 5;
const LEGATO_GAIN = 0.85;
const DEAD_NOTE = { gain: 0.5, durationSec: 0.025 };
const PALM_MUTE = { gain: 0.75, durationSec: 0.13 };

type ArticulatedNote = Pick<TimedNote, "note" | "previousNote" | "segments" | "durationSec">;

function createSlideCurve(timedNote: ArticulatedNote): PitchCurvePoint[] {
  const { note, previousNote, segments } = timedNote;
  if (note.technique !== "slide") return [{ offsetSec: 0, semitones: 0 }];
  const startFret = previousNote?.fret ?? Math.max(0, note.fret - SLIDE_IN_FRET_COUNT);
  return [
    { offsetSec: 0, semitones: startFret - note.fret },
    { offsetSec: Math.min(SLIDE_DURATION_SEC, segments[0].durationSec / 2), semitones: 0 },
  ];
}

function createVibratoCurve(start: PitchCurvePoint, endSec: number): PitchCurvePoint[] {
  const durationSec = Math.min(endSec, MAX_VIBRATO_SEC) - start.offsetSec;
  const cycleCount = Math.max(0, Math.floor(durationSec / (2 * VIBRATO_HALF_CYCLE_SEC)));
  return Array.from({ length: 2 * cycleCount }, (_, index) => ({
    offsetSec: start.offsetSec + (index + 1) * VIBRATO_HALF_CYCLE_SEC,
    semitones: start.semitones + (index % 2 === 0 ? VIBRATO_DEPTH_SEMITONES : 0),
  }));
}

/** A tied note holds the bend before it unless it has a bend of its own. */
function createPitchCurve(timedNote: ArticulatedNote): PitchCurvePoint[] | undefined {
  const curve = createSlideCurve(timedNote);
  let segmentStartSec = 0;
  for (const { note, durationSec } of timedNote.segments) {
    const segmentEndSec = segmentStartSec + durationSec;
    const bendSemitones = getBendSemitones(note);
    const lastPoint = curve[curve.length - 1];
    const startSec = Math.max(segmentStartSec, lastPoint.offsetSec);
    if ((bendSemitones > 0 || note.vibrato) && startSec > lastPoint.offsetSec) {
      curve.push({ offsetSec: startSec, semitones: lastPoint.semitones });
    }
    if (bendSemitones > 0) {
      const riseSec = Math.min(BEND_DURATION_SEC, (segmentEndSec - startSec) / 2);
      curve.push({ offsetSec: startSec + riseSec, semitones: bendSemitones });
    }
    if (note.vibrato) curve.push(...createVibratoCurve(curve[curve.length - 1], segmentEndSec));
    segmentStartSec = segmentEndSec;
  }
  return curve.length > 1 ? curve : undefined;
}

/** Returns how a fretted note's marks shape its sound. */
export function getArticulation(timedNote: ArticulatedNote): PlayOptions & { gain: number } {
  const { note, durationSec } = timedNote;
  if (note.dead) return DEAD_NOTE;
  const legato = isLegatoTechnique(note.technique);
  return {
    legato,
    pitchCurve: createPitchCurve(timedNote),
    gain: (legato ? LEGATO_GAIN : 1) * (note.palmMute ? PALM_MUTE.gain : 1),
    durationSec: note.palmMute ? Math.min(durationSec, PALM_MUTE.durationSec) : durationSec,
  };
}
