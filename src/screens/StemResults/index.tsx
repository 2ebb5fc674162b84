import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";

export default function StemResultsScreen(): ReactElement {
  return <Screen title="StemResults">{null}</Screen>;
}
