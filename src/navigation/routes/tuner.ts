import type { RouteDefinition, RouteDefinitions } from "@/navigation/routeDefinition";

export type TunerTabParams = undefined;

export type TunerStackParams = {};

export const tunerTabRoute: RouteDefinition = {
  path: "tuner",
  loadScreen: () => import("@/screens/Tuner"),
};

export const tunerStackRoutes: RouteDefinitions<TunerStackParams> = {};
