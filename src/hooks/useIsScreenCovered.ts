import { createContext, useContext } from "react";

export const IsScreenCoveredContext = createContext(false);

/** True while another screen of the stack lies over the caller's. A tab switch does not count. */
export function useIsScreenCovered(): boolean {
  return useContext(IsScreenCoveredContext);
}
