import type { RouteDefinition, RouteDefinitions } from "@/navigation/routeDefinition";

export type TabsTabParams = undefined;

export type TabsStackParams = {
  Editor: { scoreId: string };
};

export const tabsTabRoute: RouteDefinition = {
  path: "tabs",
  loadScreen: () => import("@/screens/TabLibrary"),
};

export const tabsStackRoutes: RouteDefinitions<TabsStackParams> = {
  Editor: { path: "tabs/:scoreId", loadScreen: () => import("@/screens/Editor") },
};
