import { useFocusEffect } from "@react-navigation/native";
import { lockAsync, OrientationLock, unlockAsync } from "expo-screen-orientation";
import { useCallback } from "react";

/** Holds the display in landscape while the calling screen is in front. */
export function useLandscapeLock(): void {
  useFocusEffect(
    useCallback(() => {
      // Browsers and multitasking tablets refuse the lock; the neck then fills the window as it is.
      const lock = lockAsync(OrientationLock.LANDSCAPE);
      lock.catch(() => {});
      return () => void lock.then(unlockAsync).catch(() => {});
    }, []),
  );
}
