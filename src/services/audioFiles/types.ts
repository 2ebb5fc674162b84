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
  hasFinished: boolean;
}

/** Streams a long file. It and the transport stop each other, so only one sounds at a time. */
export interface FilePlayer {
  startPlayback: () => Promise<void>;
  pausePlayback: () => void;
  seekTo: (positionSec: number) => Promise<void>;
  /** Changes the speed at the same pitch. */
  setPlaybackRate: (rate: number) => void;
  getPositionSec: () => number;
  addStatusListener: (listener: (status: FilePlayerStatus) => void) => Unsubscribe;
  releasePlayer: () => void;
}

export interface AudioFileService extends AudioDecoder {
  createPlayer: (uri: string) => FilePlayer;
}
