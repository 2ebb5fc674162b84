import { useEffect, useMemo } from "react";
import { createModeScene, type ModeScene } from "@/lib/trainer/modeScenes";
import { useNeckView } from "./useNeckView";
import { type StepPlayback, useStepPlayback } from "./useStepPlayback";

/** Returns what the neck shows in its current mode, and a playback that stops when that changes. */
export function useModeScene(playbackOwner: string): { scene: ModeScene; playback: StepPlayback } {
  const { view, instrument } = useNeckView();
  const scene = useMemo(() => createModeScene(view, instrument), [view, instrument]);
  const playback = useStepPlayback(playbackOwner);
  const { stopPlayback } = playback;
  useEffect(() => stopPlayback, [scene, stopPlayback]);
  return { scene, playback };
}
