import type { Readout } from "@/lib/tuner/readout";
import type { Colors } from "@/themes";

export type TunerStatus = Readout["verdict"] | "waiting" | "reference";

export const STATUS_COLORS: Record<TunerStatus, keyof Colors> = {
  waiting: "text",
  reference: "text",
  inTune: "successText",
  flat: "warningText",
  tuneUp: "warningText",
  sharp: "dangerText",
  tuneDown: "dangerText",
};
