export const FRAME_SIZE = 2048;

/** One unprocessed mono frame from the microphone. */
export interface MicrophoneFrame {
  /** FRAME_SIZE samples from −1 to 1. The receiver may keep the array. */
  samples: Float32Array;
  sampleRate: number;
  /** The audio clock time at which the first sample reached the app. */
  timeSec: number;
}

export interface PcmAudio {
  channels: Float32Array[];
  sampleRate: number;
}
