export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The operation timed out after ${timeoutMs} ms`);
    this.name = "TimeoutError";
  }
}

/** Rejects with TimeoutError after `timeoutMs`. The operation itself runs on. */
export function runWithTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
