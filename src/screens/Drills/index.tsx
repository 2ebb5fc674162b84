import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";

export default function DrillsScreen(): ReactElement {
  return <Screen title="Drills">{null}</Screen>;
}
