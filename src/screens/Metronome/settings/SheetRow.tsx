import { type ReactElement, type ReactNode, useState } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { ListRow } from "@/components/ui/ListRow";

interface SheetRowProps {
  title: string;
  summary: string;
  children: ReactNode;
}

/** A row that summarises a setting and opens a sheet with its controls. */
export function SheetRow({ title, summary, children }: SheetRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow label={title} value={summary} onPress={() => setIsOpen(true)} />
      <BottomSheet visible={isOpen} title={title} size="content" onClose={() => setIsOpen(false)}>
        {children}
      </BottomSheet>
    </>
  );
}
