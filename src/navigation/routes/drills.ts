import type { RouteDefinitions } from "@/navigation/routeDefinition";

export type DrillsStackParams = {
  Drills: undefined;
  PlayAlong: { scoreId: string; trackId: string; firstMeasure?: string; lastMeasure?: string };
};

export const drillsStackRoutes: RouteDefinitions<DrillsStackParams> = {
  Drills: { path: "drills", loadScreen: () => import("@/screens/Drills") },
  PlayAlong: { path: "tabs/:scoreId/play-along", loadScreen: () => import("@/screens/PlayAlong") },
};
