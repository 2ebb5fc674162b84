import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";

export default function EditorScreen(): ReactElement {
  return <Screen title="Editor">{null}</Screen>;
}
