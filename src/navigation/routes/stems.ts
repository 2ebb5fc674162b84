import type { RouteDefinitions } from "@/navigation/routeDefinition";

export type StemsStackParams = {
  StemResults: undefined;
  StemRemover: undefined;
  StemPlayer: { jobId: string };
};

export const stemsStackRoutes: RouteDefinitions<StemsStackParams> = {
  StemResults: { path: "stems", loadScreen: () => import("@/screens/StemResults") },
  StemRemover: {
    path: "stems/new",
    loadScreen: () => import("@/screens/StemRemover"),
    proToolId: "stemRemover",
  },
  StemPlayer: { path: "stems/play/:jobId", loadScreen: () => import("@/screens/StemPlayer") },
};
