import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import type { RouteDefinition } from "./routeDefinition";
import { findParentTab, STACK_ROUTES, TAB_ROUTES } from "./routes";
import type { RootStackParamList } from "./types";

function getPathsByName(routes: Record<string, RouteDefinition>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}

export const LINKING_OPTIONS: LinkingOptions<RootStackParamList> = {
  prefixes: ["fretwren://"],
  config: {
    // A screen opened by a link has the home tabs beneath it, so Back always works.
    initialRouteName: "Home",
    screens: { Home: { screens: getPathsByName(TAB_ROUTES) }, ...getPathsByName(STACK_ROUTES) },
  },

  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const linkedRoute = state?.routes.at(1);
    const tabName = linkedRoute && findParentTab(linkedRoute.name);
    if (!linkedRoute || !tabName) return state;
    return {
      ...state,
      routes: [{ name: "Home", state: { routes: [{ name: tabName }] } }, linkedRoute],
    };
  },
};
