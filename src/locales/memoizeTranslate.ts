import type { TFunction } from "i18next";

const MAX_CACHED_TEXT_COUNT = 3000;

/** Caches the results of `translate`, whose lookup is slow without JIT. Options must be JSON values. */
export function memoizeTranslate(translate: TFunction): TFunction {
  const textByArguments = new Map<string, unknown>();

  function translateWithCache(...callArguments: Parameters<TFunction>): unknown {
    const cacheKey = JSON.stringify(callArguments);
    if (!textByArguments.has(cacheKey)) {
      if (textByArguments.size >= MAX_CACHED_TEXT_COUNT) textByArguments.clear();
      textByArguments.set(cacheKey, translate(...callArguments));
    }
    return textByArguments.get(cacheKey);
  }

  return translateWithCache as TFunction;
}
