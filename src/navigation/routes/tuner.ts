import type { RouteDefinition } from "@/navigation/routeDefinition";

export type TunerTabParams = undefined;

export const tunerTabRoute: RouteDefinition = {
  path: "tuner",
  loadScreen: () => import("@/screens/Tuner"),
};
