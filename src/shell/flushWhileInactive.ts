import { AppState } from "react-native";
import type { Unsubscribe } from "@/lib/common/emitter";
import type { AppStore } from "@/store/createAppStore";
import type { RootState } from "@/store/types";

function isAppInactive(): boolean {
  return AppState.currentState === "inactive" || AppState.currentState === "background";
}

/**
 * Saves on leaving the app, and after every change until it is active again. iOS can kill an
 * "inactive" app from the switcher, and Android stops the timers of autosave and redux-persist.
 */
export function flushWhileInactive(store: AppStore): Unsubscribe {
  let flushedState: RootState | null = null;

  function flushChanges(): void {
    if (!isAppInactive() || store.getState() === flushedState) return;
    void store.flushState();
    // Read afterwards, because redux-persist's flush action itself creates a new state object.
    flushedState = store.getState();
  }

  const subscription = AppState.addEventListener("change", flushChanges);
  const unsubscribeFromStore = store.subscribe(() => {
    // A flush dispatches actions, so it must not start inside a dispatch.
    if (isAppInactive()) queueMicrotask(flushChanges);
  });

  return () => {
    subscription.remove();
    unsubscribeFromStore();
  };
}
