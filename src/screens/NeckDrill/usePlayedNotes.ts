import { useEffect, useRef } from "react";
import { useDetectedNotes } from "@/hooks/useDetectedNotes";
import type { MicrophoneState } from "@/hooks/useMicrophone";
import { useServices } from "@/hooks/useServices";

/** Covers a note's release, the room's decay, the input latency and the time to detect a pitch. */
const OWN_SOUND_GUARD_MS = 500;

/** Reports the notes that the user plays, and none that could have come from the app's speaker. */
export function usePlayedNotes(
  isEnabled: boolean,
  onNote: (pitch: number) => void,
): MicrophoneState {
  const { transport } = useServices();
  const lastPlaybackChangeMs = useRef(-Infinity);

  useEffect(
    () =>
      transport.addChangeListener(() => {
        lastPlaybackChangeMs.current = performance.now();
      }),
    [transport],
  );

  // A metronome or backing band left playing would block every answer.
  useEffect(() => {
    if (!isEnabled) return;
    transport.stopSequence();
    transport.stopPreviews();
  }, [isEnabled, transport]);

  return useDetectedNotes(isEnabled, (pitch) => {
    if (transport.getPlaybackInfo()) return;
    const guardMs = OWN_SOUND_GUARD_MS + transport.output.getOutputLatencySec() * 1000;
    if (performance.now() - lastPlaybackChangeMs.current >= guardMs) onNote(pitch);
  });
}
