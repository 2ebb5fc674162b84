import { type RefObject, useEffect, useEffectEvent, useState } from "react";
import type { View } from "react-native";

/** Moves keyboard focus into the overlay and back afterwards, and lets Escape dismiss it. */
export function useModalBehavior(
  container: RefObject<View | null>,
  isTop: boolean,
  onDismiss: () => void,
): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    const element = container.current as unknown as HTMLElement;
    if (!element.contains(document.activeElement)) element.focus({ preventScroll: true });
    return () => opener?.focus({ preventScroll: true });
  }, [container, opener]);

  useEffect(() => {
    if (!isTop) return;
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === "Escape") handleDismiss();
    }
    // A text input stops key events from bubbling, so they are captured on the way down.
    document.addEventListener("keydown", handleKeyDown, true);
    return () => document.removeEventListener("keydown", handleKeyDown, true);
  }, [isTop]);
}
