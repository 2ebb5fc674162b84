import CopyPlus from "lucide-react-native/icons/copy-plus";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { ExportSheet } from "@/components/ExportSheet";
import { ActionMenu, type MenuItem } from "@/components/ui/ActionMenu";
import { useFeedback } from "@/hooks/useFeedback";
import { useTranslation } from "@/hooks/useTranslation";
import type { LibraryEntry } from "@/services/storage/scoreRepository";
import { useAppDispatch } from "@/store/hooks";
import { duplicateScore, renameScore } from "@/store/library/scoreActions";
import { RenameSheet } from "./RenameSheet";
import { useConfirmDelete } from "./useConfirmDelete";

export interface ScoreMenuState {
  entry: LibraryEntry;
  page: "actions" | "rename" | "export" | "closed";
}

interface ScoreMenuProps extends ScoreMenuState {
  onChangePage: (page: ScoreMenuState["page"]) => void;
}

/** The context menu of a score, and the sheets that it leads to. */
export function ScoreMenu({ entry, page, onChangePage }: ScoreMenuProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const confirmDelete = useConfirmDelete();
  const closeMenu = (): void => onChangePage("closed");
  const reportReadFailure = (): void =>
    showToast({ message: t("library.readFailed"), isError: true });
  const copyTitle = t("library.copyTitle", { title: entry.title });

  const items: MenuItem[] = [
    { label: t("library.rename"), icon: Pencil, onPress: () => onChangePage("rename") },
    {
      label: t("library.duplicate"),
      icon: CopyPlus,
      onPress: () => dispatch(duplicateScore(entry.id, copyTitle)).catch(reportReadFailure),
    },
    { label: t("library.export"), icon: Share, onPress: () => onChangePage("export") },
    {
      label: t("common.delete"),
      icon: Trash,
      isDestructive: true,
      onPress: () => void confirmDelete(entry),
    },
  ];

  return (
    <>
      <ActionMenu
        visible={page === "actions"}
        title={entry.title}
        items={items}
        onClose={closeMenu}
      />
      <RenameSheet
        visible={page === "rename"}
        title={entry.title}
        onRename={(title) => dispatch(renameScore(entry.id, title)).catch(reportReadFailure)}
        onClose={closeMenu}
      />
      <ExportSheet visible={page === "export"} scoreId={entry.id} onClose={closeMenu} />
    </>
  );
}
