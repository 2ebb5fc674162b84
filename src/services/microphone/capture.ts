import { AudioRecorder } from "react-native-audio-api";
import { createFrameClock } from "@/lib/audio/frameClock";
import { FRAME_SIZE } from "@/lib/audio/types";
import { audioDevice } from "@/services/audio/device";
import type { StartCapture } from "./types";

// The native input serves one recorder, so a capture starts only once the last has stopped.
let lastCaptureEnded: Promise<void> = Promise.resolve();
let sharedRecorder: AudioRecorder | null = null;

export const startCapture: StartCapture = async (onFrame, onFailure) => {
  const releaseClaim = await audioDevice.claimSession("capture");
  const previousCaptureEnded = lastCaptureEnded;
  let markCaptureEnded: () => void;
  lastCaptureEnded = new Promise((resolve) => {
    markCaptureEnded = resolve;
  });
  await previousCaptureEnded;

  sharedRecorder ??= new AudioRecorder();
  const recorder = sharedRecorder;
  const context = audioDevice.getContext();
  const getFrameTimeSec = createFrameClock();

  function stopCapture(): void {
    recorder.clearOnAudioReady();
    recorder.clearOnError();
    void recorder.stop().finally(() => {
      releaseClaim();
      markCaptureEnded();
    });
  }

  recorder.onError(onFailure);
  const callbackResult = recorder.onAudioReady(
    { sampleRate: context.sampleRate, bufferLength: FRAME_SIZE, channelCount: 1 },
    ({ buffer, numFrames }) => {
      // Only the final flush is shorter than requested.
      if (numFrames !== FRAME_SIZE) return;
      onFrame({
        samples: buffer.getChannelData(0).slice(),
        sampleRate: buffer.sampleRate,
        timeSec: getFrameTimeSec(context.currentTime, FRAME_SIZE / buffer.sampleRate),
      });
    },
  );

  try {
    const result = callbackResult.status === "error" ? callbackResult : await recorder.start();
    if (result.status === "error") {
      throw new Error(`AudioRecorder failed to start: ${result.message}`);
    }
  } catch (error) {
    stopCapture();
    throw error;
  }
  return stopCapture;
};
