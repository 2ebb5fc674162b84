import { useEffect, useRef } from "react";
import type { MicrophoneFrame } from "@/lib/audio/types";
import { createPitchTracker, type PitchReading, type TrackPitch } from "@/lib/pitch/pitchTracker";
import { type MicrophoneState, useMicrophone } from "./useMicrophone";

/** Captures like `useMicrophone`, and reports each frame's pitch, or null when there is none. */
export function usePitchReadings(
  isEnabled: boolean,
  onReading: (reading: PitchReading | null, frame: MicrophoneFrame) => void,
): MicrophoneState {
  const trackPitch = useRef<TrackPitch | null>(null);
  const microphone = useMicrophone(isEnabled, (frame) => {
    trackPitch.current ??= createPitchTracker(frame.sampleRate);
    onReading(trackPitch.current(frame.samples), frame);
  });

  // The next capture does not continue this one, and may have another sample rate.
  useEffect(() => {
    if (microphone.status !== "listening") trackPitch.current = null;
  }, [microphone.status]);

  return microphone;
}
