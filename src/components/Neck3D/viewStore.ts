import { createEmitter, type Unsubscribe } from "@/lib/common/emitter";
import { type CameraView, VIEW_PRESETS } from "@/lib/neck/view";

interface ViewChange {
  view: CameraView;
  isAnimated: boolean;
}

/** Holds the camera outside React state and outside the canvas, which Android may remount. */
export interface ViewStore {
  getView: () => CameraView;
  setView: (view: CameraView) => void;
  animateToView: (view: CameraView) => void;
  addListener: (listener: (change: ViewChange) => void) => Unsubscribe;
}

export function createViewStore(): ViewStore {
  const { addListener, emitEvent } = createEmitter<ViewChange>();
  let currentView: CameraView = VIEW_PRESETS.front;

  function changeView(view: CameraView, isAnimated: boolean): void {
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
