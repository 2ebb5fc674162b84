import { getAudioDurationSec } from "@/lib/audio/time";
import { encodeWavSamples } from "@/lib/audio/wav";
import type { Job } from "@/lib/jobs/job";
import {
  createErrorWrapper,
  MAX_TAKE_DURATION_SEC,
  MODEL_SAMPLE_RATE,
  TranscriptionError,
} from "@/lib/transcription/types";
import type { AudioDecoder } from "@/services/audioFiles/types";
import type { PickedFile } from "@/services/files/types";

/** The decoders can only decode a whole file, and a longer one would exhaust a phone's memory. */
const MAX_FILE_DURATION_SEC = 20 * 60;

interface PickedAudio {
  /** 16-bit mono samples at MODEL_SAMPLE_RATE. */
  chunks: Uint8Array[];
  isCut: boolean;
}

function mixToMono(channels: readonly Float32Array[]): Float32Array {
  if (channels.length === 1) return channels[0];
  const { length } = channels[0];
  const gain = 1 / channels.length;
  const mix = new Float32Array(length);
  for (const samples of channels) {
    for (let index = 0; index < length; index++) mix[index] += gain * samples[index];
  }
  return mix;
}

/** Decodes the first MAX_TAKE_DURATION_SEC of `file`, or rejects with a TranscriptionError. */
export async function readPickedAudio(
  decoder: AudioDecoder,
  file: PickedFile,
  job: Job,
): Promise<PickedAudio> {
  const wrapError = createErrorWrapper("unsupportedFile");
  const declaredSec = await decoder.getDurationSec(file.uri).catch(wrapError);
  // A file recorded as a stream declares an infinite length.
  if (Number.isFinite(declaredSec) && declaredSec > MAX_FILE_DURATION_SEC) {
    throw new TranscriptionError("fileTooLong");
  }

  const audio = await decoder.decodeFile(file.uri, MODEL_SAMPLE_RATE).catch(wrapError);
  const durationSec = getAudioDurationSec(audio);
  const keptSec = Math.min(durationSec, MAX_TAKE_DURATION_SEC);
  const chunks: Uint8Array[] = [];
  for (let startSec = 0; startSec < keptSec; startSec++) {
    const start = startSec * MODEL_SAMPLE_RATE;
    const channels = audio.channels.map((samples) =>
      samples.subarray(start, start + MODEL_SAMPLE_RATE),
    );
    chunks.push(encodeWavSamples([mixToMono(channels)]));
    await job.reportProgress(startSec / keptSec);
  }
  // Rounding allows for the padding that MP3 and AAC encoders add.
  return { chunks, isCut: Math.round(durationSec) > MAX_TAKE_DURATION_SEC };
}
