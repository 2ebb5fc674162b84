import type { ReactElement } from "react";
import { RowGroup } from "@/components/ui/RowGroup";
import { ExportBackupRow } from "./ExportBackupRow";
import { ImportBackupRow } from "./ImportBackupRow";

export function BackupSettings(): ReactElement {
  return (
    <RowGroup>
      <ExportBackupRow />
      <ImportBackupRow />
    </RowGroup>
  );
}
