import { smoothstep } from "./linearAlgebra";

/** An eased change of value that can be redirected while it runs. */
export class Transition<Value> {
  private start: Value;
  private startMs = 0;
  private endMs = 0;

  constructor(
    private target: Value,
    private readonly interpolate: (start: Value, end: Value, progress: number) => Value,
  ) {
    this.start = target;
  }

  setTarget(target: Value, nowMs: number, durationMs: number): void {
    if (target === this.target) return;
    this.start = this.getValue(nowMs);
    this.target = target;
    this.startMs = nowMs;
    this.endMs = nowMs + durationMs;
  }

  /** Returns the eased progress, which is exactly 1 once the transition has ended. */
  getProgress(nowMs: number): number {
    return nowMs >= this.endMs ? 1 : smoothstep(nowMs, this.startMs, this.endMs);
  }

  getValue(nowMs: number): Value {
    const progress = this.getProgress(nowMs);
    return progress === 1 ? this.target : this.interpolate(this.start, this.target, progress);
  }
}
