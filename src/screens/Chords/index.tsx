import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";

export default function ChordsScreen(): ReactElement {
  return <Screen title="Chords">{null}</Screen>;
}
