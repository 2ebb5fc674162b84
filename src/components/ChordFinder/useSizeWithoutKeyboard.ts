import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

interface Measurement {
  width: number;
  height: number;
  windowHeight: number;
}

/**
 * Measures a view, and keeps its greatest height until the window is resized. `Keyboard.isVisible`
 * cannot decide this: on iOS it changes only after the keyboard has already resized the view.
 */
export function useSizeWithoutKeyboard(): {
  measuredSize: Measurement | null;
  handleLayout: (event: LayoutChangeEvent) => void;
} {
  const windowHeight = useWindowDimensions().height;
  const [measuredSize, setMeasuredSize] = useState<Measurement | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden tab measures zero.
    if (width === 0) return;
    const isSameWindow =
      measuredSize?.width === width && measuredSize.windowHeight === windowHeight;
    if (isSameWindow && height <= measuredSize.height) return;
    setMeasuredSize({ width, height, windowHeight });
  }

  return { measuredSize, handleLayout };
}
