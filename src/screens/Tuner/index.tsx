import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";

export default function TunerScreen(): ReactElement {
  return <Screen title="Tuner">{null}</Screen>;
}
