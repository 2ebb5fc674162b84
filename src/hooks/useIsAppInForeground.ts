import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** iOS's brief "inactive" state, as under a permission prompt, counts as the foreground. */
export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== "background");
}
