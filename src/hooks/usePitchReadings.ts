import { useEffect, useRef } from "react";
import type { MicrophoneFrame } from "@/lib/audio/types";
import { createPitchTracker, type PitchReading, type TrackPitch } from "@/lib/pitch/pitchTracker";
import { type MicrophoneState, useMicrophone } from "./useMicrophone";

/**
 * Captures like `useMicrophone`, and reports each frame's pitch, or null when there is none.
 * A frame for which `isFrameIgnored` holds reads as null and leaves no trace in later readings.
 */
export function usePitchReadings(
  isEnabled: boolean,
  onReading: (reading: PitchReading | null, frame: MicrophoneFrame) => void,
  isFrameIgnored?: (frame: MicrophoneFrame) => boolean,
): MicrophoneState {
  const trackPitch = useRef<TrackPitch | null>(null);
  const microphone = useMicrophone(isEnabled, (frame) => {
    if (isFrameIgnored?.(frame)) trackPitch.current = null;
    else trackPitch.current ??= createPitchTracker(frame.sampleRate);
    onReading(trackPitch.current?.(frame.samples) ?? null, frame);
  });

  // The next capture does not continue this one, and may have another sample rate.
  useEffect(() => {
    if (microphone.status !== "listening") trackPitch.current = null;
  }, [microphone.status]);

  return microphone;
}
