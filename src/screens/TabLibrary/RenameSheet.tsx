import { type ReactElement, useState } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { TextField } from "@/components/ui/TextField";
import { useConfirmDiscard } from "@/hooks/useConfirmDiscard";
import { useTranslation } from "@/hooks/useTranslation";

interface RenameSheetProps {
  visible: boolean;
  title: string;
  onRename: (title: string) => void;
  onClose: () => void;
}

export function RenameSheet({ visible, title, onRename, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const [typedText, setTypedText] = useState<string | null>(null);
  const newTitle = typedText?.trim() ?? title;

  function closeSheet(): void {
    setTypedText(null);
    onClose();
  }

  function submitTitle(): void {
    if (newTitle === "") return;
    if (newTitle !== title) onRename(newTitle);
    closeSheet();
  }

  async function cancelRenaming(): Promise<void> {
    if (newTitle === title || newTitle === "" || (await confirmDiscard())) closeSheet();
  }

  return (
    <BottomSheet
      visible={visible}
      title={t("library.rename")}
      size="content"
      confirmLabel={t("common.save")}
      onConfirm={submitTitle}
      onClose={() => void cancelRenaming()}
    >
      <TextField
        label={t("library.titleField")}
        defaultValue={title}
        error={newTitle === "" ? t("library.titleRequired") : undefined}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setTypedText}
        onSubmitEditing={submitTitle}
      />
    </BottomSheet>
  );
}
