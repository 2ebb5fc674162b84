import type { LoopRange } from "@/lib/audio/loopRange";
import type { PcmAudio } from "@/lib/audio/types";
import type { Unsubscribe } from "@/lib/common/emitter";

export interface AudioDecoder {
  /** Reads the length from the file's metadata without decoding it. Rejects if it is not audio. */
  getDurationSec: (uri: string) => Promise<number>;
  /** Decodes a whole WAV, MP3, M4A or FLAC file, resampled natively to `sampleRate`. */
  decodeFile: (uri: string, sampleRate: number) => Promise<PcmAudio>;
}

export interface FilePlayerStatus {
  isPlaying: boolean;
  positionSec: number;
}

/**
 * Streams a long file, and rewinds at its end. It and the transport stop each other, so only one
 * sounds at a time. `startPlayback` and `seekTo` reject if the file cannot be loaded.
 */
export interface FilePlayer {
  startPlayback: () => Promise<void>;
  pausePlayback: () => void;
  seekTo: (positionSec: number) => Promise<void>;
  /** Changes the speed at the same pitch. */
  setPlaybackRate: (rate: number) => void;
  setLoop: (loop: LoopRange | null) => void;
  getStatus: () => FilePlayerStatus;
  addStatusListener: (listener: (status: FilePlayerStatus) => void) => Unsubscribe;
  releasePlayer: () => void;
}

export interface AudioFileService extends AudioDecoder {
  createPlayer: (uri: string) => FilePlayer;
}
