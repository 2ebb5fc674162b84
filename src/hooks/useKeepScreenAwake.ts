import { useFocusEffect } from "@react-navigation/native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useCallback } from "react";
import { createId } from "@/lib/common/createId";

/** Stops the display from sleeping while `isEnabled` and the calling screen is in front. */
export function useKeepScreenAwake(isEnabled: boolean = true): void {
  // Unlike useIsFocused, a focus effect does not render the caller on every navigation.
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      const tag = createId();
      // The system may refuse, as in battery saver mode; the screen then just sleeps as usual.
      const activation = activateKeepAwakeAsync(tag);
      activation.catch(() => {});
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
    }, [isEnabled]),
  );
}
