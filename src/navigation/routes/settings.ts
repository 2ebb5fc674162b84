import type { RouteDefinitions } from "@/navigation/routeDefinition";

export type SettingsStackParams = {
  Settings: undefined;
  About: undefined;
};

export const settingsStackRoutes: RouteDefinitions<SettingsStackParams> = {
  Settings: { path: "settings", loadScreen: () => import("@/screens/Settings") },
  About: { path: "settings/about", loadScreen: () => import("@/screens/About") },
};
