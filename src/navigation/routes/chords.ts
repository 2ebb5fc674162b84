import type { RouteDefinition, RouteDefinitions } from "@/navigation/routeDefinition";

export type ChordsTabParams = { query?: string } | undefined;

export type ChordsStackParams = {
  ChordPicker: { trackId: string };
  ChordNaming: undefined;
};

export const chordsTabRoute: RouteDefinition = {
  path: "chords",
  loadScreen: () => import("@/screens/Chords"),
};

export const chordsStackRoutes: RouteDefinitions<ChordsStackParams> = {
  ChordPicker: { path: "chords/insert", loadScreen: () => import("@/screens/ChordPicker") },
  ChordNaming: { path: "chords/name", loadScreen: () => import("@/screens/ChordNaming") },
};
