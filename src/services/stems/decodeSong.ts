import { getAudioDurationSec } from "@/lib/audio/time";
import type { PcmAudio } from "@/lib/audio/types";
import { MODEL_SAMPLE_RATE, StemError, wrapFailure } from "@/lib/stems/types";
import type { AudioDecoder } from "@/services/audioFiles/types";
import type { PickedFile } from "@/services/files/types";

const MAX_DURATION_SEC = 600;
const MAX_CHANNEL_COUNT = 2;

function validateDuration(durationSec: number): void {
  // Rounding allows for the padding that MP3 and AAC encoders add.
  if (Math.round(durationSec) > MAX_DURATION_SEC) throw new StemError("tooLong");
}

/** Decodes `file` at the model's sample rate, or rejects with a StemError. */
export async function decodeSong(decoder: AudioDecoder, file: PickedFile): Promise<PcmAudio> {
  const metadataErrorCode = file.byteCount === 0 ? "emptyFile" : "unsupportedFormat";
  const declaredSec = await wrapFailure(decoder.getDurationSec(file.uri), metadataErrorCode);
  // A file recorded as a stream declares no length, and a variable-rate MP3 may declare a wrong one.
  if (Number.isFinite(declaredSec)) validateDuration(declaredSec);

  const audio = await wrapFailure(decoder.decodeFile(file.uri, MODEL_SAMPLE_RATE), "decodeFailed");
  if (audio.channels[0].length === 0) throw new StemError("emptyFile");
  validateDuration(getAudioDurationSec(audio));
  if (audio.channels.length > MAX_CHANNEL_COUNT) throw new StemError("tooManyChannels");
  return audio;
}
