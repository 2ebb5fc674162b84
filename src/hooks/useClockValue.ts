import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";

/**
 * Evaluates `computeValue` every `intervalMs` (never if null) and on each AppState change, because
 * timers stop in the background. The caller re-renders only when the value changes.
 */
export function useClockValue(
  intervalMs: number | null,
  computeValue: (nowMs: number) => number,
): number {
  const subscribeToClock = useCallback(
    (onChange: () => void) => {
      const intervalId = intervalMs === null ? undefined : setInterval(onChange, intervalMs);
      const subscription = AppState.addEventListener("change", onChange);
      return () => {
        clearInterval(intervalId);
        subscription.remove();
      };
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribeToClock, () => computeValue(Date.now()));
}
