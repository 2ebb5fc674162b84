import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";

export default function PlayAlongScreen(): ReactElement {
  return <Screen title="PlayAlong">{null}</Screen>;
}
