import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { Animated } from "react-native";
import type { LoopRange } from "@/lib/audio/loopRange";
import type { FilePlayer, FilePlayerStatus } from "@/services/audioFiles/types";
import type { StoredPath } from "@/services/files/types";
import { useAnimatedNumber } from "./useAnimatedNumber";
import { useAnimationFrame } from "./useAnimationFrame";
import { useIsAppInForeground } from "./useIsAppInForeground";
import { useServices } from "./useServices";
import { useSoundErrorHandler } from "./useSoundErrorHandler";

interface FilePlayerOptions {
  /** The speed, at the same pitch. */
  rate?: number;
  loop?: LoopRange | null;
  autoPlay?: boolean;
}

export interface FilePlayback {
  isPlaying: boolean;
  /** The position in whole seconds, for text and sliders. */
  elapsedSec: number;
  /** The position on every display frame, for a playhead. */
  animatedPositionSec: Animated.Value;
  getPositionSec: () => number;
  startPlayback: () => void;
  pausePlayback: () => void;
  seekTo: (positionSec: number) => void;
}

/**
 * Plays a stored audio file, and pauses when the screen or the app goes to the background.
 * Changing `path` continues from the same position, to compare two versions of one recording.
 * For an unrelated file, remount the calling component with a `key`.
 */
export function useFilePlayer(
  path: StoredPath,
  { rate = 1, loop = null, autoPlay = false }: FilePlayerOptions = {},
): FilePlayback {
  const { audioFiles, files } = useServices();
  const handleSoundError = useSoundErrorHandler();
  const isFocused = useIsFocused();
  const isInForeground = useIsAppInForeground();
  const activePlayer = useRef<FilePlayer | null>(null);
  const animatedPositionSec = useAnimatedNumber(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const [elapsedSec, setElapsedSec] = useState(0);
  const canPlay = isFocused && isInForeground;

  function showStatus(status: FilePlayerStatus): void {
    animatedPositionSec.setValue(status.positionSec);
    setElapsedSec(Math.floor(status.positionSec));
    setIsPlaying(status.isPlaying);
  }

  const openFile = useEffectEvent(async (uri: string) => {
    const status = activePlayer.current?.getStatus() ?? { isPlaying: autoPlay, positionSec: 0 };
    activePlayer.current?.releasePlayer();
    const player = audioFiles.createPlayer(uri);
    activePlayer.current = player;
    player.setPlaybackRate(rate);
    player.setLoop(loop);
    player.addStatusListener(showStatus);
    const seeking = player.seekTo(status.positionSec);
    await Promise.all([seeking, status.isPlaying && canPlay ? player.startPlayback() : null]);
  });

  useEffect(() => {
    let isCurrent = true;
    files
      .getStoredFileUri(path)
      .then((uri) => (isCurrent ? openFile(uri) : null))
      .catch(handleSoundError);
    return () => {
      isCurrent = false;
    };
  }, [path, files, handleSoundError]);

  useEffect(
    () => () => {
      activePlayer.current?.releasePlayer();
      activePlayer.current = null;
    },
    [],
  );

  useEffect(() => activePlayer.current?.setPlaybackRate(rate), [rate]);
  useEffect(() => activePlayer.current?.setLoop(loop), [loop]);
  useEffect(() => {
    if (!canPlay) activePlayer.current?.pausePlayback();
  }, [canPlay]);

  useAnimationFrame(isPlaying, () => {
    if (activePlayer.current) showStatus(activePlayer.current.getStatus());
  });

  return {
    isPlaying,
    elapsedSec,
    animatedPositionSec,
    getPositionSec: () => activePlayer.current?.getStatus().positionSec ?? 0,
    startPlayback: () => void activePlayer.current?.startPlayback().catch(handleSoundError),
    pausePlayback: () => activePlayer.current?.pausePlayback(),
    seekTo: (positionSec) => void activePlayer.current?.seekTo(positionSec).catch(handleSoundError),
  };
}
