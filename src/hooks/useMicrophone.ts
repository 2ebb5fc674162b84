import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, useEffect, useMemo, useRef, useState } from "react";
import type { MicrophoneFrame } from "@/lib/audio/types";
import type { StopCapture } from "@/services/microphone/types";
import { useIsAppInForeground } from "./useIsAppInForeground";
import { useServices } from "./useServices";
import { useStableCallback } from "./useStableCallback";

/** "idle" covers starting, too. "failed" covers a missing or busy device and an interruption. */
type MicrophoneStatus = "idle" | "listening" | "denied" | "failed";

export interface MicrophoneState {
  status: MicrophoneStatus;
  retryCapture: () => void;
}

/** Captures while `isEnabled`, the calling screen is in front and the app is in the foreground. */
export function useMicrophone(
  isEnabled: boolean,
  onFrame: (frame: MicrophoneFrame) => void,
): MicrophoneState {
  const { microphone, audioSession } = useServices();
  const [status, setStatus] = useState<MicrophoneStatus>("idle");
  const [attemptIndex, setAttemptIndex] = useState(0);
  const promptedAttemptIndex = useRef<number | null>(null);
  // Deferring lets the next screen appear before the capture starts or stops.
  const isFocused = useDeferredValue(useIsFocused());
  const isInForeground = useIsAppInForeground();
  const shouldCapture = isEnabled && isFocused && isInForeground;
  const handleFrame = useStableCallback(onFrame);

  useEffect(() => {
    if (!shouldCapture) return;
    let isCurrent = true;
    let stopCapture: StopCapture | null = null;

    function endCapture(nextStatus: MicrophoneStatus): void {
      if (!isCurrent) return;
      isCurrent = false;
      stopCapture?.();
      setStatus(nextStatus);
    }

    async function beginCapture(): Promise<void> {
      // Android's prompt sends the app to the background and back. Prompting only once for each
      // attempt keeps that from asking again in a loop.
      const shouldPrompt = promptedAttemptIndex.current !== attemptIndex;
      promptedAttemptIndex.current = attemptIndex;
      const isGranted = await (shouldPrompt
        ? microphone.requestPermission()
        : microphone.hasPermission());
      if (!isGranted) endCapture("denied");
      if (!isCurrent) return;

      stopCapture = await microphone.startCapture(handleFrame, () => endCapture("failed"));
      if (isCurrent) setStatus("listening");
      else stopCapture();
    }

    beginCapture().catch(() => endCapture("failed"));
    const removeListener = audioSession.addInterruptionListener(() => endCapture("failed"));
    return () => {
      removeListener();
      endCapture("idle");
    };
  }, [shouldCapture, attemptIndex, microphone, audioSession, handleFrame]);

  return useMemo(
    () => ({ status, retryCapture: () => setAttemptIndex((index) => index + 1) }),
    [status],
  );
}
