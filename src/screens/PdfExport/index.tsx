import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";

export default function PdfExportScreen(): ReactElement {
  return <Screen title="PdfExport">{null}</Screen>;
}
