import { useContext, useEffect, useEffectEvent } from "react";
import { HasOverlayContext } from "@/components/ui/Overlay/OverlayHost";
import type { HardwareKeyboardProps } from "./types";

export function HardwareKeyboard({ onKeyPress }: HardwareKeyboardProps): null {
  const handleKeyPress = useEffectEvent(onKeyPress);
  const isCovered = useContext(HasOverlayContext);

  useEffect(() => {
    if (isCovered) return;
    function handleKeyDown(event: KeyboardEvent): void {
      if (!handleKeyPress(event)) return;
      event.preventDefault();
      event.stopPropagation();
    }
    // Capturing keeps Space from also pressing the button that was clicked last. Enter still does.
    document.addEventListener("keydown", handleKeyDown, true);
    return () => document.removeEventListener("keydown", handleKeyDown, true);
  }, [isCovered]);

  return null;
}
