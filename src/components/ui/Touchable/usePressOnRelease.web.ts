import { useRef } from "react";
import type { GestureResponderEvent, PressableProps } from "react-native";

const MAX_TAP_DISTANCE = 10;
/** Shorter than any long press. */
const MAX_TAP_DURATION_MS = 300;
/** A touch this soon after a scroll event may be meant to stop the scrolling. */
const SCROLL_GUARD_MS = 100;

let lastScrollTimeMs = -Infinity;
window.addEventListener("scroll", ({ timeStamp }) => (lastScrollTimeMs = timeStamp), true);

function isTap(start: GestureResponderEvent, end: GestureResponderEvent): boolean {
  const startTouch = start.nativeEvent.changedTouches[0];
  const endTouch = end.nativeEvent.changedTouches[0];
  const distance = Math.hypot(endTouch.pageX - startTouch.pageX, endTouch.pageY - startTouch.pageY);
  return (
    distance <= MAX_TAP_DISTANCE &&
    end.timeStamp - start.timeStamp <= MAX_TAP_DURATION_MS &&
    start.timeStamp - lastScrollTimeMs >= SCROLL_GUARD_MS
  );
}

/**
 * Calls `onPress` as the finger lifts, as phones do, and cancels the emulated mouse events that a
 * browser would send before its click. Any other touch is left to the browser.
 */
export function usePressOnRelease(props: PressableProps): PressableProps {
  const touchStart = useRef<GestureResponderEvent | null>(null);

  function handleTouchStart(event: GestureResponderEvent): void {
    props.onTouchStart?.(event);
    touchStart.current = event;
  }

  function handleTouchEnd(event: GestureResponderEvent): void {
    props.onTouchEnd?.(event);
    if (event.isDefaultPrevented() || !event.cancelable) return;
    if (!touchStart.current || !isTap(touchStart.current, event)) return;
    event.preventDefault();
    if (!props.disabled) props.onPress?.(event);
  }

  return { ...props, onTouchStart: handleTouchStart, onTouchEnd: handleTouchEnd };
}
