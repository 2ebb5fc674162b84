import type { RouteDefinition, RouteDefinitions } from "@/navigation/routeDefinition";

export type FretboardTabParams = undefined;

export type FretboardStackParams = {};

export const fretboardTabRoute: RouteDefinition = {
  path: "fretboard",
  loadScreen: () => import("@/screens/Fretboard"),
};

export const fretboardStackRoutes: RouteDefinitions<FretboardStackParams> = {};
