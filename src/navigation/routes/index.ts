import type { RouteDefinitions } from "@/navigation/routeDefinition";
import type { HomeTabParamList, RootStackParamList } from "@/navigation/types";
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
import { tunerStackRoutes, tunerTabRoute } from "./tuner";

export const TAB_ROUTES: RouteDefinitions<HomeTabParamList> = {
  Chords: chordsTabRoute,
  Fretboard: fretboardTabRoute,
  Tabs: tabsTabRoute,
  Tuner: tunerTabRoute,
  Practice: practiceTabRoute,
};

export const STACK_ROUTES: RouteDefinitions<Omit<RootStackParamList, "Home">> = {
  ...chordsStackRoutes,
  ...drillsStackRoutes,
  ...fretboardStackRoutes,
  ...metronomeStackRoutes,
  ...pdfStackRoutes,
  ...practiceStackRoutes,
  ...settingsStackRoutes,
  ...stemsStackRoutes,
  ...tabsStackRoutes,
  ...transcribeStackRoutes,
  ...tunerStackRoutes,
};
