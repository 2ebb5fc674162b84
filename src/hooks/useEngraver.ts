import { createLazyModuleHook } from "./createLazyModuleHook";

/**
 * The app's only import of the engraver and VexFlow. Expo moves any module that two lazy chunks
 * share into the start-up bundle.
 */
export const useEngraver = createLazyModuleHook(() => import("@/lib/engraving/draw/drawSystem"));
