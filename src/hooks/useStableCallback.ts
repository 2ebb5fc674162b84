import { useCallback, useLayoutEffect, useRef } from "react";

/** Returns a function that keeps its identity and calls the latest `callback`, for memoised children. */
export function useStableCallback<Arguments extends unknown[], Result>(
  callback: (...callArguments: Arguments) => Result,
): (...callArguments: Arguments) => Result {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...callArguments: Arguments) => latestCallback.current(...callArguments), []);
}
