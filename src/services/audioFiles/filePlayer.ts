import { createAudioPlayer } from "expo-audio";
import type { Unsubscribe } from "@/lib/common/emitter";
import type { Transport } from "@/lib/playback/transport";
import type { AudioSession } from "@/services/audio/types";
import type { FilePlayer } from "./types";

const STATUS_INTERVAL_MS = 50;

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
  let shouldPlay = false;
  let releaseClaim: Unsubscribe | null = null;

  function pausePlayback(): void {
    shouldPlay = false;
    player.pause();
    releaseClaim?.();
    releaseClaim = null;
  }

  const removeInterruptionListener = audioSession.addInterruptionListener(pausePlayback);
  const removeTransportListener = transport.addChangeListener(() => {
    if (transport.getPlaybackInfo()) pausePlayback();
  });

  return {
    async startPlayback() {
      shouldPlay = true;
      transport.stopSequence();
      const releaseNewClaim = await audioSession.claimSession("file");
      if (!shouldPlay) {
        releaseNewClaim();
        return;
      }
      releaseClaim?.();
      releaseClaim = releaseNewClaim;
      player.play();
    },
    pausePlayback,
    seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
    setPlaybackRate(rate) {
      player.shouldCorrectPitch = true;
      player.setPlaybackRate(rate, "high");
    },
    getPositionSec: () => player.currentTime,
    addStatusListener(listener) {
      const subscription = player.addListener("playbackStatusUpdate", (status) =>
        listener({
          isPlaying: status.playing,
          positionSec: status.currentTime,
          hasFinished: status.didJustFinish,
        }),
      );
      return () => subscription.remove();
    },
    releasePlayer() {
      pausePlayback();
      removeInterruptionListener();
      removeTransportListener();
      player.remove();
    },
  };
}
