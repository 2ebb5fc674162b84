import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";

export default function TabLibraryScreen(): ReactElement {
  return <Screen title="TabLibrary">{null}</Screen>;
}
