import type { Unsubscribe } from "@/lib/common/emitter";
import type { Services } from "@/services/types";
import type { AppStore } from "./createAppStore";
import { pauseMetronome, syncMetronomeStatus } from "./metronome/stopThunks";
import { setEntitlement } from "./pro/proSlice";
import { deleteOrphanedStemFiles } from "./stems/thunks";

/** Keeps the store and the long-lived services in step, until the result is called. */
export function connectServices(store: AppStore, services: Services): Unsubscribe {
  const { transport, audioSession, purchase } = services;
  let notificationTitle: string | null = null;

  function applyReferencePitch(): void {
    transport.setReferencePitch(store.getState().settings.a4Hz);
  }

  function updateNotification(): void {
    const title = transport.getPlaybackInfo()?.backgroundTitle ?? null;
    if (title === notificationTitle) return;
    notificationTitle = title;
    audioSession
      .setPlaybackNotification(title)
      .catch((error) => console.warn("Playback notification failed", error));
  }

  function handleInterruption(): void {
    store.dispatch(pauseMetronome());
    transport.stopSequence();
  }

  applyReferencePitch();
  store
    .dispatch(deleteOrphanedStemFiles())
    .catch((error) => console.warn("Deleting orphaned stem files failed", error));
  const unsubscribers = [
    store.subscribe(applyReferencePitch),
    transport.addChangeListener(updateNotification),
    transport.addChangeListener(() => store.dispatch(syncMetronomeStatus())),
    audioSession.addInterruptionListener(handleInterruption),
    purchase.setEntitlementListener(async (purchaseId) => {
      store.dispatch(setEntitlement(purchaseId));
      await store.flushState();
    }),
  ];
  return () => {
    // Android can destroy the activity and keep the process, leaving no control to stop the sound.
    transport.stopSequence();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
