import type { RouteDefinition, RouteDefinitions } from "@/navigation/routeDefinition";

export type PracticeTabParams = undefined;

export type PracticeStackParams = {};

export const practiceTabRoute: RouteDefinition = {
  path: "practice",
  loadScreen: () => import("@/screens/Practice"),
};

export const practiceStackRoutes: RouteDefinitions<PracticeStackParams> = {};
