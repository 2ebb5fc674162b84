import { createEmitter } from "@/lib/common/emitter";
import type { AudioDevice } from "./types";

const interruptionEmitter = createEmitter();
let context: AudioContext | null = null;

function getContext(): AudioContext {
  if (!context) {
    context = new AudioContext({ latencyHint: "interactive" });
    context.addEventListener("statechange", () => {
      if (context?.state === "interrupted") interruptionEmitter.emitEvent();
    });
  }
  return context;
}

export const audioDevice: AudioDevice = {
  getContext,
  getOutputLatencySec: () => getContext().baseLatency + getContext().outputLatency,

  setEndedHandler(source, handler) {
    source.onended = handler;
  },

  // A browser shares the speaker by itself, so a claim only has to start the clock.
  async claimSession() {
    if (getContext().state !== "running") await getContext().resume();
    return () => {};
  },

  addInterruptionListener: interruptionEmitter.addListener,

  async setPlaybackNotification(title) {
    navigator.mediaSession.metadata = title === null ? null : new MediaMetadata({ title });
  },
};
