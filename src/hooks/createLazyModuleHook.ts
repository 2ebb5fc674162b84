import { useEffect, useState } from "react";

/**
 * Creates a hook that loads a module on first use and returns null until then. A failed load is
 * thrown as a render error. Unlike React.lazy, it retries on the next mount, and it does not hold a
 * fallback on screen for Suspense's minimum of 300 ms.
 */
export function createLazyModuleHook<Module extends object>(
  loadModule: () => Promise<Module>,
): () => Module | null {
  let cachedModule: Module | null = null;

  async function loadAndCacheModule(): Promise<Module> {
    cachedModule ??= await loadModule();
    return cachedModule;
  }

  return function useLazyModule() {
    const [loadedModule, setLoadedModule] = useState(cachedModule);
    const [loadError, setLoadError] = useState<unknown>(null);

    useEffect(() => {
      loadAndCacheModule().then(setLoadedModule, setLoadError);
    }, []);

    if (loadError) throw loadError;
    return loadedModule;
  };
}
