import type { ProToolId } from "@/lib/pro/trials";
import type { PurchaseOutcome } from "@/services/purchase/types";

type NoProps = Record<string, never>;

/** Every event and its properties. */
interface EventCatalogue {
  tab_viewed: { tab: "Chords" | "Fretboard" | "Tabs" | "Tuner" | "Practice" };
  chord_played: NoProps;
  string_tuned: NoProps;
  score_created: { source: "new" | "duplicate" | "import" | "transcription" };
  score_exported: { format: "musicxml" | "midi" | "pdf" | "package" };
  backup_exported: NoProps;
  backup_imported: NoProps;
  metronome_started: { bpm: number; withGroove: boolean };
  drill_completed: { area: "fretboard" | "practice" };
  lesson_completed: { lessonNumber: number; selfAssessed: boolean };
  session_saved: { minutes: number };
  stems_removed: { stemCount: number };
  pro_tool_opened: { tool: ProToolId; unlocked: boolean };
  pro_sheet_viewed: NoProps;
  purchase_finished: { outcome: PurchaseOutcome };
}

/** Makes a free-text property impossible to supply, so no title, note or file name can be sent. */
type WithoutFreeText<Props> = {
  [Key in keyof Props]: string extends Props[Key] ? never : Props[Key];
};

export type AnalyticsEventName = keyof EventCatalogue;
export type AnalyticsProps<Name extends AnalyticsEventName> = WithoutFreeText<EventCatalogue[Name]>;

export interface AnalyticsEvent {
  installId: string;
  name: AnalyticsEventName;
  props: object;
}

export interface AnalyticsSink {
  /** Never throws and never blocks. */
  sendEvent: (event: AnalyticsEvent) => void;
}
