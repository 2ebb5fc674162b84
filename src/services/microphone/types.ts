import type { MicrophoneFrame } from "@/lib/audio/types";

export type StopCapture = () => void;

/** Starts delivering frames. `onFailure` reports a capture that ended by itself. */
export type StartCapture = (
  onFrame: (frame: MicrophoneFrame) => void,
  onFailure: () => void,
) => Promise<StopCapture>;

export interface Microphone {
  /** Resolves to whether access is granted, showing the system prompt if it is undecided. */
  requestPermission: () => Promise<boolean>;
  hasPermission: () => Promise<boolean>;
  startCapture: StartCapture;
}
