import type { RouteDefinitions } from "@/navigation/routeDefinition";

export type DrillsStackParams = {
  Drills: undefined;
  Drill: { drillId: string };
  CustomDrills: { drillId?: string } | undefined;
  Calibration: undefined;
  /** The measures are indices, counted from 0. */
  PlayAlong: { scoreId: string; trackId: string; firstMeasure?: string; lastMeasure?: string };
};

export const drillsStackRoutes: RouteDefinitions<DrillsStackParams> = {
  Drills: { path: "drills", loadScreen: () => import("@/screens/Drills") },
  Drill: { path: "drills/play/:drillId", loadScreen: () => import("@/screens/Drill") },
  CustomDrills: {
    path: "drills/custom",
    loadScreen: () => import("@/screens/CustomDrills"),
    proToolId: "customDrills",
  },
  Calibration: { path: "drills/calibration", loadScreen: () => import("@/screens/Calibration") },
  PlayAlong: { path: "tabs/:scoreId/play-along", loadScreen: () => import("@/screens/PlayAlong") },
};
