import type { NavigatorScreenParams } from "@react-navigation/native";
import type { ChordsStackParams, ChordsTabParams } from "./routes/chords";
import type { DrillsStackParams } from "./routes/drills";
import type { FretboardStackParams, FretboardTabParams } from "./routes/fretboard";
import type { MetronomeStackParams } from "./routes/metronome";
import type { PdfStackParams } from "./routes/pdf";
import type { PracticeStackParams, PracticeTabParams } from "./routes/practice";
import type { SettingsStackParams } from "./routes/settings";
import type { StemsStackParams } from "./routes/stems";
import type { TabsStackParams, TabsTabParams } from "./routes/tabs";
import type { TranscribeStackParams } from "./routes/transcribe";
import type { TunerTabParams } from "./routes/tuner";

export type HomeTabParamList = {
  Chords: ChordsTabParams;
  Fretboard: FretboardTabParams;
  Tabs: TabsTabParams;
  Tuner: TunerTabParams;
  Practice: PracticeTabParams;
};

export type HomeTabName = keyof HomeTabParamList;

export type RootStackParamList = {
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
} & ChordsStackParams &
  DrillsStackParams &
  FretboardStackParams &
  MetronomeStackParams &
  PdfStackParams &
  PracticeStackParams &
  SettingsStackParams &
  StemsStackParams &
  TabsStackParams &
  TranscribeStackParams;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
