import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";
import type { Sequence } from "@/lib/playback/sequence";
import type { PlaybackInfo } from "@/lib/playback/transport";
import { useServices } from "./useServices";
import { useSoundErrorHandler } from "./useSoundErrorHandler";

interface Playback {
  /** True from the start until the sequence ends, is stopped or is replaced by another owner's. */
  isPlaying: boolean;
  /** With `backgroundTitle`, the sound plays on after the user leaves the screen. */
  startPlayback: (sequence: Sequence, backgroundTitle?: string) => Promise<void>;
  stopPlayback: () => void;
}

export function usePlaybackInfo(): PlaybackInfo | null {
  const { transport } = useServices();
  return useSyncExternalStore(transport.addChangeListener, transport.getPlaybackInfo);
}

/** Plays sequences on the shared transport under the name `owner`. */
export function usePlayback(owner: string): Playback {
  const { transport } = useServices();
  const handleSoundError = useSoundErrorHandler();
  // A boolean snapshot keeps other owners' playback from re-rendering the caller.
  const isPlaying = useSyncExternalStore(
    transport.addChangeListener,
    () => transport.getPlaybackInfo()?.owner === owner,
  );

  const startPlayback = useCallback(
    (sequence: Sequence, backgroundTitle?: string) =>
      transport.startSequence(sequence, { owner, backgroundTitle }).catch(handleSoundError),
    [transport, owner, handleSoundError],
  );
  const stopPlayback = useCallback(() => transport.stopSequence(owner), [transport, owner]);

  useFocusEffect(
    useCallback(
      () => () => {
        if (!transport.getPlaybackInfo()?.backgroundTitle) stopPlayback();
      },
      [transport, stopPlayback],
    ),
  );

  return { isPlaying, startPlayback, stopPlayback };
}
