import { useEffect, useEffectEvent } from "react";

/** Calls `onFrame` on every display frame while `isEnabled`, to follow the audio clock. */
export function useAnimationFrame(isEnabled: boolean, onFrame: () => void): void {
  const handleFrame = useEffectEvent(onFrame);
  useEffect(() => {
    if (!isEnabled) return;
    let requestId = requestAnimationFrame(function runFrame() {
      requestId = requestAnimationFrame(runFrame);
      handleFrame();
    });
    return () => cancelAnimationFrame(requestId);
  }, [isEnabled]);
}
