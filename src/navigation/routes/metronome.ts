import type { RouteDefinitions } from "@/navigation/routeDefinition";

export type MetronomeStackParams = {
  Metronome: { progressionId?: string; tonic?: string } | undefined;
  GrooveLibrary: undefined;
};

export const metronomeStackRoutes: RouteDefinitions<MetronomeStackParams> = {
  Metronome: { path: "metronome", loadScreen: () => import("@/screens/Metronome") },
  GrooveLibrary: {
    path: "metronome/grooves",
    loadScreen: () => import("@/screens/GrooveLibrary"),
    proToolId: "grooveLibrary",
  },
};
