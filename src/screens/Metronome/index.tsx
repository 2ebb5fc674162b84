import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";

export default function MetronomeScreen(): ReactElement {
  return <Screen title="Metronome">{null}</Screen>;
}
