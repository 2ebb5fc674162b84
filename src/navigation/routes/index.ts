import type { RouteDefinitions } from "@/navigation/routeDefinition";
import type { HomeTabName, HomeTabParamList, RootStackParamList } from "@/navigation/types";
import { chordsStackRoutes, chordsTabRoute } from "./chords";
import { drillsStackRoutes } from "./drills";
import { fretboardStackRoutes, fretboardTabRoute } from "./fretboard";
import { metronomeStackRoutes } from "./metronome";
import { pdfStackRoutes } from "./pdf";
import { practiceStackRoutes, practiceTabRoute } from "./practice";
import { settingsStackRoutes } from "./settings";
import { stemsStackRoutes } from "./stems";
import { tabsStackRoutes, tabsTabRoute } from "./tabs";
import { transcribeStackRoutes } from "./transcribe";
import { tunerTabRoute } from "./tuner";

export const TAB_ROUTES: RouteDefinitions<HomeTabParamList> = {
  Chords: chordsTabRoute,
  Fretboard: fretboardTabRoute,
  Tabs: tabsTabRoute,
  Tuner: tunerTabRoute,
  Practice: practiceTabRoute,
};

const STACK_ROUTES_BY_TAB = {
  Chords: chordsStackRoutes,
  Fretboard: fretboardStackRoutes,
  Tabs: { ...tabsStackRoutes, ...pdfStackRoutes, ...transcribeStackRoutes, ...settingsStackRoutes },
  Tuner: {},
  Practice: {
    ...practiceStackRoutes,
    ...drillsStackRoutes,
    ...metronomeStackRoutes,
    ...stemsStackRoutes,
  },
};

export const STACK_ROUTES: RouteDefinitions<Omit<RootStackParamList, "Home">> = {
  ...STACK_ROUTES_BY_TAB.Chords,
  ...STACK_ROUTES_BY_TAB.Fretboard,
  ...STACK_ROUTES_BY_TAB.Tabs,
  ...STACK_ROUTES_BY_TAB.Practice,
};

/** Returns the tab that Back leads to when the screen `routeName` was opened by a link. */
export function findParentTab(routeName: string): HomeTabName | undefined {
  const tabNames = Object.keys(TAB_ROUTES) as HomeTabName[];
  return tabNames.find((tabName) => routeName in STACK_ROUTES_BY_TAB[tabName]);
}
