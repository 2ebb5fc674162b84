import type { ComponentType } from "react";
import type { ProToolId } from "@/lib/pro/trials";

export interface RouteDefinition {
  /** The URL path. ":name" takes a parameter; other parameters go in the query, as strings. */
  path: string;
  /** Screens load on first use, so that none of them slows the start. */
  loadScreen: () => Promise<{ default: ComponentType }>;
  /** Puts the screen behind the Pro gate. */
  proToolId?: ProToolId;
}

export type RouteDefinitions<ParamList> = Record<keyof ParamList, RouteDefinition>;
