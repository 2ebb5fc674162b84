// Tells background work when it would stall an animation that runs on the JavaScript thread.

let lastFrameTimeMs = -Infinity;

export function recordAnimationFrame(): void {
  lastFrameTimeMs = performance.now();
}

export function hasAnimatedWithin(durationMs: number): boolean {
  return performance.now() - lastFrameTimeMs < durationMs;
}
