import type { RouteDefinition, RouteDefinitions } from "@/navigation/routeDefinition";

export type FretboardTabParams = undefined;

export type FretboardStackParams = {
  NeckLandscape: undefined;
  NeckDrills: undefined;
  NeckDrill: { drillId: string; focus?: "weak" };
  NeckProgress: { mode?: string } | undefined;
  Theory: undefined;
  TheoryPatterns: { category: string };
  Progressions: { progressionId?: string } | undefined;
  ProgressionEditor: { progressionId?: string } | undefined;
  KeyChords: undefined;
  KeyCircle: undefined;
  ScaleSearch: { chord?: string } | undefined;
};

export const fretboardTabRoute: RouteDefinition = {
  path: "fretboard",
  loadScreen: () => import("@/screens/Fretboard"),
};

export const fretboardStackRoutes: RouteDefinitions<FretboardStackParams> = {
  NeckLandscape: {
    path: "fretboard/landscape",
    loadScreen: () => import("@/screens/NeckLandscape"),
  },
  NeckDrills: { path: "fretboard/drills", loadScreen: () => import("@/screens/NeckDrills") },
  NeckDrill: { path: "fretboard/drills/:drillId", loadScreen: () => import("@/screens/NeckDrill") },
  NeckProgress: { path: "fretboard/progress", loadScreen: () => import("@/screens/NeckProgress") },
  Theory: { path: "theory", loadScreen: () => import("@/screens/Theory") },
  TheoryPatterns: {
    path: "theory/patterns/:category",
    loadScreen: () => import("@/screens/TheoryPatterns"),
  },
  Progressions: { path: "theory/progressions", loadScreen: () => import("@/screens/Progressions") },
  ProgressionEditor: {
    path: "theory/progressions/edit",
    loadScreen: () => import("@/screens/ProgressionEditor"),
  },
  KeyChords: { path: "theory/chords", loadScreen: () => import("@/screens/KeyChords") },
  KeyCircle: { path: "theory/circle", loadScreen: () => import("@/screens/KeyCircle") },
  ScaleSearch: { path: "theory/scale-finder", loadScreen: () => import("@/screens/ScaleSearch") },
};
