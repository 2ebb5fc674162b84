import { type AudioPlayer, type AudioStatus, createAudioPlayer } from "expo-audio";
import type { LoopRange } from "@/lib/audio/loopRange";
import { createEmitter, type Unsubscribe } from "@/lib/common/emitter";
import type { Transport } from "@/lib/playback/transport";
import type { AudioSession } from "@/services/audio/types";
import type { FilePlayer, FilePlayerStatus } from "./types";

const STATUS_INTERVAL_MS = 200;

function waitUntilLoaded(player: AudioPlayer): Promise<void> {
  if (player.isLoaded) return Promise.resolve();
  return new Promise((resolve, reject) => {
    const subscription = player.addListener("playbackStatusUpdate", ({ isLoaded, error }) => {
      if (!isLoaded && !error) return;
      subscription.remove();
      if (error) reject(new Error(`Audio file failed to load: ${error}`));
      else resolve();
    });
  });
}

export function createFilePlayer(
  uri: string,
  transport: Transport,
  audioSession: AudioSession,
): FilePlayer {
  // Without keepAudioSessionActive, a pause would deactivate the session under its owner.
  const player = createAudioPlayer(
    { uri },
    { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  const loading = waitUntilLoaded(player);
  const statusEmitter = createEmitter<FilePlayerStatus>();
  let shouldPlay = false;
  let isReleased = false;
  let isPausedBySystem = false;
  let releaseClaim: Unsubscribe | null = null;
  // Phones report the previous position until a seek completes.
  let seekTargetSec: number | null = null;
  let rate = 1;
  let loop: LoopRange | null = null;
  let loopTimer: ReturnType<typeof setTimeout> | undefined;

  function getStatus(): FilePlayerStatus {
    return {
      isPlaying: shouldPlay && !isPausedBySystem,
      positionSec: seekTargetSec ?? player.currentTime,
    };
  }

  /** Status updates are too far apart to catch the loop's end, so each one resets a timer for it. */
  function publishStatus(): void {
    const status = getStatus();
    clearTimeout(loopTimer);
    if (loop && status.isPlaying) {
      const { startSec, endSec } = loop;
      const delayMs = (1000 * (endSec - status.positionSec)) / rate;
      loopTimer = setTimeout(() => void playFrom(startSec), Math.max(0, delayMs));
    }
    statusEmitter.emitEvent(status);
  }

  async function seekTo(positionSec: number): Promise<void> {
    seekTargetSec = positionSec;
    publishStatus();
    await loading;
    if (!isReleased) await player.seekTo(positionSec, 0, 0);
    if (seekTargetSec === positionSec) seekTargetSec = null;
  }

  async function playFrom(positionSec: number): Promise<void> {
    await seekTo(positionSec);
    if (shouldPlay) player.play();
  }

  async function startPlayback(): Promise<void> {
    shouldPlay = true;
    isPausedBySystem = false;
    transport.stopSequence();
    publishStatus();
    try {
      await loading;
      const releaseNewClaim = await audioSession.claimSession("file");
      if (!shouldPlay) return releaseNewClaim();
      releaseClaim?.();
      releaseClaim = releaseNewClaim;
      player.play();
    } catch (error) {
      pausePlayback();
      throw error;
    }
  }

  function pausePlayback(): void {
    if (!shouldPlay) return;
    shouldPlay = false;
    player.pause();
    releaseClaim?.();
    releaseClaim = null;
    publishStatus();
  }

  function handlePlayerStatus({ didJustFinish, isBuffering }: AudioStatus): void {
    // Losing Android's audio focus, or a media key, pauses the player without an interruption.
    isPausedBySystem = releaseClaim !== null && !player.playing && !isBuffering && !didJustFinish;
    if (!didJustFinish) {
      publishStatus();
    } else if (loop) {
      void playFrom(loop.startSec);
    } else {
      pausePlayback();
      void seekTo(0);
    }
  }

  const subscription = player.addListener("playbackStatusUpdate", handlePlayerStatus);
  const removeInterruptionListener = audioSession.addInterruptionListener(pausePlayback);
  const removeTransportListener = transport.addChangeListener(() => {
    if (transport.getPlaybackInfo()) pausePlayback();
  });

  return {
    startPlayback,
    pausePlayback,
    seekTo,
    getStatus,
    addStatusListener: statusEmitter.addListener,
    setPlaybackRate(nextRate) {
      rate = nextRate;
      player.shouldCorrectPitch = true;
      player.setPlaybackRate(rate, "high");
    },
    setLoop(nextLoop) {
      loop = nextLoop;
      publishStatus();
    },
    releasePlayer() {
      pausePlayback();
      isReleased = true;
      subscription.remove();
      removeInterruptionListener();
      removeTransportListener();
      // On phones `remove` only unregisters the player; `release` frees its decoder and file.
      player.remove();
      player.release();
    },
  };
}
