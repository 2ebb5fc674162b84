import { createContext, useContext } from "react";

export const ReducedMotionContext = createContext(false);

/** Returns whether the system asks for less motion. */
export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}
