import { useEffect, useRef, useState } from "react";
import { type MicrophoneState, useMicrophone } from "@/hooks/useMicrophone";
import { usePlayback } from "@/hooks/usePlayback";
import { useServices } from "@/hooks/useServices";
import { useStableCallback } from "@/hooks/useStableCallback";
import type { MicrophoneFrame } from "@/lib/audio/types";
import { parseTimeSignature } from "@/lib/score/time";
import { createRecordingClick } from "@/lib/transcription/recordingClick";
import { MAX_TAKE_DURATION_SEC } from "@/lib/transcription/types";
import { TakeRecorder } from "@/services/transcription/takeRecorder";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { addRecordedTake } from "@/store/transcription/thunks";
import { updateTake } from "@/store/transcription/transcriptionSlice";
import { type InputLevel, useInputLevel } from "./useInputLevel";

export type RecordingEnd = "stopped" | "recordingCut" | "interrupted" | "writeFailed";

export interface TakeRecording {
  /** True from the tap on Record, so also while the microphone is starting or denied. */
  isActive: boolean;
  microphone: MicrophoneState;
  elapsedSec: number;
  inputLevel: InputLevel;
  startRecording: () => void;
  stopRecording: () => void;
}

/** Records the take, with the click if it is on. `onEnd` is called only if audio was captured. */
export function useTakeRecording(onEnd: (end: RecordingEnd) => void): TakeRecording {
  const { files, transport } = useServices();
  const dispatch = useAppDispatch();
  const { isClickEnabled, clickTempo, timeSig } = useAppSelector(
    (state) => state.transcription.setup,
  );
  const { startPlayback, stopPlayback } = usePlayback("transcribeClick");
  const activeRecorder = useRef<TakeRecorder | null>(null);
  const [isActive, setIsActive] = useState(false);
  const [elapsedSec, setElapsedSec] = useState(0);
  const inputLevel = useInputLevel();

  const endRecording = useStableCallback(async (end: RecordingEnd) => {
    const recorder = activeRecorder.current;
    if (!recorder) return;
    activeRecorder.current = null;
    stopPlayback();
    await recorder.flushFrames();
    setIsActive(false);
    if (recorder.durationSec > 0) onEnd(recorder.hasWriteFailed ? "writeFailed" : end);
  });

  async function startClick(takeId: string, takeStartTimeSec: number): Promise<void> {
    await startPlayback(createRecordingClick(clickTempo, parseTimeSignature(timeSig).beatCount));
    const originTimeSec = transport.getOriginTimeSec();
    if (originTimeSec === null) return;
    const click = { tempo: clickTempo, startSec: originTimeSec - takeStartTimeSec };
    dispatch(updateTake({ id: takeId, click }));
  }

  function handleFrame(frame: MicrophoneFrame): void {
    const recorder = activeRecorder.current;
    if (!recorder) return;
    if (recorder.durationSec === 0) {
      void dispatch(addRecordedTake(recorder.takeId, frame.sampleRate));
      if (isClickEnabled) void startClick(recorder.takeId, frame.timeSec);
    }
    recorder.appendFrame(frame);
    inputLevel.measureFrame(frame);
    setElapsedSec(Math.floor(recorder.durationSec));
    if (recorder.hasWriteFailed) void endRecording("writeFailed");
    else if (recorder.durationSec >= MAX_TAKE_DURATION_SEC) void endRecording("recordingCut");
  }

  const microphone = useMicrophone(isActive, handleFrame);
  const isListening = microphone.status === "listening";
  // Capture ends by itself on a call, in the background and when the screen is left.
  useEffect(() => {
    if (!isListening) return;
    return () => void endRecording("interrupted");
  }, [isListening, endRecording]);

  return {
    isActive,
    microphone,
    elapsedSec,
    inputLevel,
    startRecording() {
      // A metronome or groove playing in the background would be transcribed too.
      transport.stopSequence();
      activeRecorder.current = new TakeRecorder(files);
      setElapsedSec(0);
      setIsActive(true);
    },
    stopRecording: () => void endRecording("stopped"),
  };
}
