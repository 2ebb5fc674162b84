import { useEffect } from "react";
import type { SoundName } from "@/lib/instrument/sounds";
import { useServices } from "./useServices";

/** Lets the screen appear before decoding competes with it. */
const PRELOAD_DELAY_MS = 300;

/** Loads `sounds` in the background, so that the first tap is heard at once. */
export function usePreloadSounds(sounds: readonly SoundName[]): void {
  const { transport } = useServices();
  const soundList = sounds.join();
  useEffect(() => {
    if (!soundList) return;
    const timer = setTimeout(() => {
      // A failure is reported when the sound is played.
      transport.output.preloadSounds(soundList.split(",") as SoundName[]).catch(() => {});
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [transport, soundList]);
}
