import type { RouteDefinitions } from "@/navigation/routeDefinition";

export type StemsStackParams = {
  StemResults: undefined;
};

export const stemsStackRoutes: RouteDefinitions<StemsStackParams> = {
  StemResults: { path: "stems", loadScreen: () => import("@/screens/StemResults") },
};
