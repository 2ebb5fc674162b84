import { useEffect, useEffectEvent, useState } from "react";
import type { MicrophoneFrame } from "@/lib/audio/types";
import type { Sequence } from "@/lib/playback/sequence";
import { type MicrophoneState, useMicrophone } from "./useMicrophone";
import { usePlayback } from "./usePlayback";
import { usePreloadSounds } from "./usePreloadSounds";
import { useServices } from "./useServices";

const PLAYBACK_OWNER = "listening";

interface ListeningHandlers {
  /** Called before the first frame, and again if a capture that was lost starts the run over. */
  onStart: () => void;
  /** The frame's time counts from the start of the sequence. */
  onFrame: (frame: MicrophoneFrame) => void;
}

export interface ListeningRun {
  /** True from `startRun` until `stopRun`, or until other playback takes the transport. */
  isActive: boolean;
  /** Set while the run is held up by a denied or failed microphone. */
  microphoneFault: MicrophoneState | null;
  startRun: (sequence: Sequence) => void;
  stopRun: () => void;
}

/** Opens the microphone, and then plays a sequence in place of all other sound while it captures. */
export function useListeningRun({ onStart, onFrame }: ListeningHandlers): ListeningRun {
  const { transport } = useServices();
  const { startPlayback, stopPlayback } = usePlayback(PLAYBACK_OWNER);
  const [sequence, setSequence] = useState<Sequence | null>(null);
  const handleStart = useEffectEvent(onStart);
  usePreloadSounds(["click"]);

  const microphone = useMicrophone(sequence !== null, (frame) => {
    const originTimeSec = transport.getOriginTimeSec();
    if (originTimeSec === null || transport.getPlaybackInfo()?.owner !== PLAYBACK_OWNER) return;
    onFrame({ ...frame, timeSec: frame.timeSec - originTimeSec });
  });
  const isCapturing = microphone.status === "listening";
  const hasFault = microphone.status === "denied" || microphone.status === "failed";

  useEffect(() => {
    if (!sequence || !isCapturing) return;
    handleStart();
    transport.stopPreviews();
    void startPlayback(sequence);
    const removeListener = transport.addChangeListener(() => setSequence(null));
    return () => {
      removeListener();
      stopPlayback();
    };
  }, [sequence, isCapturing, transport, startPlayback, stopPlayback]);

  return {
    isActive: sequence !== null,
    microphoneFault: sequence && hasFault ? microphone : null,
    startRun(nextSequence) {
      if (hasFault) microphone.retryCapture();
      setSequence(nextSequence);
    },
    stopRun() {
      // Stopping now discards the frames that arrive before the next render.
      stopPlayback();
      setSequence(null);
    },
  };
}
