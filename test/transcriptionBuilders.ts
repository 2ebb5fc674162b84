import { createRange } from "@/lib/common/math";
import {
  type Activations,
  MIN_MODEL_PITCH,
  MODEL_PITCH_COUNT,
} from "@/lib/transcription/activations";
import { createChord } from "@/lib/transcription/chords";
import { type DetectedChord, MODEL_SAMPLE_RATE } from "@/lib/transcription/types";

const BACKGROUND_ACTIVATION = 0.1;
const PLAYING_LEVEL_DB = 70;

interface ActivatedNote {
  frameIndex: number;
  pitch: number;
  /** Both the onset and the note activation. */
  activation?: number;
  frameCount?: number;
}

/** Creates what the model would output for `activatedNotes`. */
export function createActivations(
  activatedNotes: readonly ActivatedNote[],
  totalFrameCount: number = 140,
): Activations {
  const notes = new Float32Array(totalFrameCount * MODEL_PITCH_COUNT).fill(BACKGROUND_ACTIVATION);
  const onsets = notes.slice();
  for (const { frameIndex, pitch, activation = 0.85, frameCount = 20 } of activatedNotes) {
    const onsetIndex = frameIndex * MODEL_PITCH_COUNT + pitch - MIN_MODEL_PITCH;
    onsets[onsetIndex] = activation;
    for (const offset of createRange(0, frameCount - 1)) {
      notes[onsetIndex + offset * MODEL_PITCH_COUNT] = activation;
    }
  }
  const levelsDb = new Float32Array(totalFrameCount).fill(PLAYING_LEVEL_DB);
  return { notes, onsets, levelsDb, sampleRate: MODEL_SAMPLE_RATE };
}

export function createDetectedChord(
  onsetSec: number,
  pitches: readonly number[],
  durationSec: number = 0.2,
): DetectedChord {
  const offsetSec = onsetSec + durationSec;
  return createChord(
    onsetSec,
    pitches.map((pitch) => ({ onsetSec, offsetSec, pitch })),
  );
}
