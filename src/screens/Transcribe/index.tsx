import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";

export default function TranscribeScreen(): ReactElement {
  return <Screen title="Transcribe">{null}</Screen>;
}
