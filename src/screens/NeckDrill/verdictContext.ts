import { createContext } from "react";
import type { Verdict } from "@/lib/trainer/session";

/** The current verdict, for the parts that show it before the rest of the screen is updated. */
export const VerdictContext = createContext<Verdict | null>(null);
