import { useState } from "react";
import { useAnimationFrame } from "./useAnimationFrame";
import { useServices } from "./useServices";

/**
 * Follows the transport's position while `isEnabled`, and renders only when `selectValue` returns
 * another value. Returns null while disabled and until playback starts.
 */
export function usePlaybackValue<Value extends number | null>(
  isEnabled: boolean,
  selectValue: (positionSec: number) => Value,
): Value | null {
  const { transport } = useServices();
  const [value, setValue] = useState<Value | null>(null);
  useAnimationFrame(isEnabled, () => {
    const positionSec = transport.getPositionSec();
    setValue(positionSec === null ? null : selectValue(Math.max(0, positionSec)));
  });
  return isEnabled ? value : null;
}
