import type { Unsubscribe } from "@/lib/common/emitter";

/** The one owner of the phone's audio session. */
export interface AudioSession {
  /** Takes the speaker, and the microphone too while any "capture" claim is held. */
  claimSession: (usage: "playback" | "capture" | "file") => Promise<Unsubscribe>;
  /** Fires on a call, on lost audio focus, on unplugged headphones and on the notification's Stop. */
  addInterruptionListener: (listener: () => void) => Unsubscribe;
  /** Shows the system's playback notification with `title`, or hides it for null. */
  setPlaybackNotification: (title: string | null) => Promise<void>;
}

/** What differs between Web Audio and react-native-audio-api, which implements the same graph. */
export interface AudioDevice extends AudioSession {
  getContext: () => BaseAudioContext;
  getOutputLatencySec: () => number;
  setEndedHandler: (source: AudioBufferSourceNode, handler: (() => void) | null) => void;
}
