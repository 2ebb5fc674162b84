import { createEmitter, type Unsubscribe } from "@/lib/common/emitter";
import { type NeckView, VIEW_PRESETS } from "@/lib/neck/view";

interface ViewChange {
  view: NeckView;
  isAnimated: boolean;
}

/** Holds the camera outside React state and outside the canvas, which Android may remount. */
export interface ViewStore {
  getView: () => NeckView;
  setView: (view: NeckView) => void;
  animateToView: (view: NeckView) => void;
  addListener: (listener: (change: ViewChange) => void) => Unsubscribe;
}

export function createViewStore(): ViewStore {
  const { addListener, emitEvent } = createEmitter<ViewChange>();
  let currentView: NeckView = VIEW_PRESETS.front;

  function changeView(view: NeckView, isAnimated: boolean): void {
    currentView = view;
    emitEvent({ view, isAnimated });
  }

  return {
    getView: () => currentView,
    setView: (view) => changeView(view, false),
    animateToView: (view) => changeView(view, true),
    addListener,
  };
}
