import { Platform } from "react-native";
import {
  type AudioBufferSourceNode as NativeSourceNode,
  AudioContext as NativeAudioContext,
  AudioManager,
  PlaybackNotificationManager,
  type SessionOptions,
} from "react-native-audio-api";
import type { AudioDevice } from "./types";

const PLAYBACK_SESSION: SessionOptions = { iosCategory: "playback", iosMode: "default" };

// Measurement mode turns off the input processing that would distort pitch and level.
const CAPTURE_SESSION: SessionOptions = {
  iosCategory: "playAndRecord",
  iosMode: "measurement",
  iosOptions: ["defaultToSpeaker", "allowBluetoothA2DP"],
  iosAllowHaptics: true,
};

const claimCounts = { playback: 0, capture: 0, file: 0 };
let context: NativeAudioContext | null = null;
let lastUpdate: Promise<void> = Promise.resolve();

function getNativeContext(): NativeAudioContext {
  context ??= new NativeAudioContext();
  return context;
}

async function applyClaims(): Promise<void> {
  const needsClock = claimCounts.playback + claimCounts.capture > 0;
  const needsSession = needsClock || claimCounts.file > 0;
  // On Android expo-audio requests audio focus itself, which a second holder would see as a call.
  const hasOtherFocusHolder = Platform.OS === "android" && claimCounts.file > 0;

  // On iOS a category change under a running engine can leave other apps' audio interrupted.
  if (!needsClock) await context?.suspend();
  AudioManager.setAudioSessionOptions(claimCounts.capture > 0 ? CAPTURE_SESSION : PLAYBACK_SESSION);
  AudioManager.observeAudioInterruptions(needsSession && !hasOtherFocusHolder);
  await AudioManager.setAudioSessionActivity(needsSession);
  if (needsClock) await getNativeContext().resume();
}

/** Applies the claims one update at a time, so that a release cannot overtake a claim. */
function updateSession(): Promise<void> {
  lastUpdate = lastUpdate.then(applyClaims, applyClaims);
  return lastUpdate;
}

export const audioDevice: AudioDevice = {
  // The library implements the Web Audio classes but declares types of its own for them.
  getContext: () => getNativeContext() as unknown as BaseAudioContext,

  // The library reports no output latency.
  getOutputLatencySec: () => 0,

  setEndedHandler(source, handler) {
    (source as unknown as NativeSourceNode).onEnded = handler;
  },

  async claimSession(usage) {
    let isHeld = true;
    function releaseClaim(): void {
      if (!isHeld) return;
      isHeld = false;
      claimCounts[usage]--;
      updateSession().catch((error) => console.warn("Audio session release failed", error));
    }

    claimCounts[usage]++;
    try {
      await updateSession();
    } catch (error) {
      releaseClaim();
      throw error;
    }
    return releaseClaim;
  },

  addInterruptionListener(listener) {
    const subscriptions = [
      AudioManager.addSystemEventListener("interruption", ({ type }) => {
        if (type === "began") listener();
      }),
      AudioManager.addSystemEventListener("routeChange", ({ reason }) => {
        if (reason === "OldDeviceUnavailable") listener();
      }),
      PlaybackNotificationManager.addEventListener("playbackNotificationPause", listener),
      PlaybackNotificationManager.addEventListener("playbackNotificationStop", listener),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  // Android starts the foreground service that keeps audio alive only with this notification.
  async setPlaybackNotification(title) {
    if (title === null) {
      await PlaybackNotificationManager.hide();
      return;
    }
    await PlaybackNotificationManager.show({ title, state: "playing" });
    await PlaybackNotificationManager.enableControl("pause", true);
  },
};
