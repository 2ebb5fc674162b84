import { createFrameAnalyzer, type FrameAnalysis } from "./frameAnalyzer";
import { createNoteDetector, MAX_PLUCK_AGE_SEC } from "./noteDetector";
import { followNote, type TrackedNote } from "./noteFollower";

/** A quarter tone. */
const SAME_NOTE_TOLERANCE = 0.03;

export interface PitchReading {
  /** The frequency of the note's first partial. */
  frequencyHz: number;
  /** True on the first reading of each newly played note. */
  isNewNote: boolean;
}

/** Takes each consecutive frame. Returns null below 30 dB and when there is no steady pitch. */
export type TrackPitch = (samples: Float32Array) => PitchReading | null;

type RoomSound = Pick<FrameAnalysis, "peaks" | "framePower">;

const SILENT_ROOM: RoomSound = { peaks: [], framePower: 0 };

/** Creates a monophonic pitch tracker for C0 to E6. Each capture needs a new one. */
export function createPitchTracker(sampleRate: number): TrackPitch {
  const analyzeFrame = createFrameAnalyzer(sampleRate);
  const detectNote = createNoteDetector();
  let note: TrackedNote | null = null;
  let room = SILENT_ROOM;
  let lastFrequencyHz = Infinity;

  return (samples) => {
    const analysis = analyzeFrame(samples);
    if (note) note = followNote(note, analysis, room.peaks);
    else if (analysis.attackAgeSec > MAX_PLUCK_AGE_SEC) room = analysis;

    const references = { trackedPower: note?.power ?? 0, roomPower: room.framePower };
    const detectedNote = detectNote(analysis, references);
    if (detectedNote) {
      note = { ...detectedNote.fit, missScore: 0 };
      // A note without an attack was already sounding when `room` was measured.
      if (!detectedNote.hasAttack) room = SILENT_ROOM;
    }
    if (!note || analysis.isSilent) return null;

    const hasPitchChanged = Math.abs(note.frequencyHz / lastFrequencyHz - 1) > SAME_NOTE_TOLERANCE;
    lastFrequencyHz = note.frequencyHz;
    return {
      frequencyHz: note.frequencyHz,
      isNewNote: detectedNote !== null && (detectedNote.hasAttack || hasPitchChanged),
    };
  };
}
