import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";

export default function ChordPickerScreen(): ReactElement {
  return <Screen title="ChordPicker">{null}</Screen>;
}
