import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";

export default function PracticeScreen(): ReactElement {
  return <Screen title="Practice">{null}</Screen>;
}
