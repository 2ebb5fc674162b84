import { type RefObject, useRef, useState } from "react";
import type { ScrollView, ScrollViewProps } from "react-native";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { clampToRange } from "@/lib/common/math";
import type { VerticalExtent } from "@/lib/engraving/layout/system";

export interface Viewport {
  height: number;
  /** The part of the content to mount: what is visible, with a margin. */
  mountedExtent: VerticalExtent;
  /** Scrolls as little as possible to show each of `extents`. The later ones have priority. */
  revealExtents: (extents: VerticalExtent[]) => void;
}

interface ViewportBinding {
  viewport: Viewport;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

/** Scrolling causes a render only once in this distance. */
const SCROLL_STEP = 100;
const OVERSCAN = 200;

/** Tracks the visible part of a ScrollView, in points. */
export function useViewport(): ViewportBinding {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollY = useRef(0);
  const [steppedScrollY, setSteppedScrollY] = useState(0);
  const [height, setHeight] = useState(0);
  const isMotionReduced = useReducedMotion();

  function updateScrollY(y: number): void {
    scrollY.current = y;
    setSteppedScrollY(Math.round(y / SCROLL_STEP) * SCROLL_STEP);
  }

  function revealExtents(extents: VerticalExtent[]): void {
    if (height === 0) return;
    let y = scrollY.current;
    for (const { top, bottom } of extents) y = clampToRange(y, bottom - height, top);
    const distance = Math.abs(y - scrollY.current);
    if (distance < 1) return;
    // An animation over a long distance would engrave every system on the way.
    const animated = !isMotionReduced && distance <= height;
    scrollViewRef.current?.scrollTo({ y, animated });
  }

  const mountedExtent = {
    top: steppedScrollY - OVERSCAN,
    bottom: steppedScrollY + height + OVERSCAN,
  };
  return {
    viewport: { height, mountedExtent, revealExtents },
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll: (event) => updateScrollY(event.nativeEvent.contentOffset.y),
      onLayout: (event) => setHeight(event.nativeEvent.layout.height),
    },
  };
}
