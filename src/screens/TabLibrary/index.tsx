import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import FileMusic from "lucide-react-native/icons/file-music";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useEffect, useState } from "react";
import { JobProgressPopup } from "@/components/JobProgressPopup";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { LoadingView } from "@/components/ui/LoadingView";
import { Notice } from "@/components/ui/Notice";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { Screen } from "@/components/ui/Screen";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useLayout } from "@/hooks/useLayout";
import { useScoreImport } from "@/hooks/useScoreImport";
import { useTranslation } from "@/hooks/useTranslation";
import { LIBRARY_SORT_ORDERS } from "@/lib/library/query";
import { updateEditorPreferences } from "@/store/editor/preferencesSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { addEmptyScore } from "@/store/library/scoreActions";
import { selectSortedEntries } from "@/store/library/selectors";
import { loadLibrary } from "@/store/library/thunks";
import { ScoreList } from "./ScoreList";
import { SourceButtons } from "./SourceButtons";

function SortButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sortOrder = useAppSelector((state) => state.editorPreferences.librarySortOrder);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={ArrowUpDown} label={t("library.sort")} onPress={() => setIsOpen(true)} />
      <OptionSheet
        visible={isOpen}
        title={t("library.sort")}
        options={LIBRARY_SORT_ORDERS.map((value) => ({
          value,
          label: t(`library.sortOrders.${value}`),
        }))}
        value={sortOrder}
        onChange={(librarySortOrder) => dispatch(updateEditorPreferences({ librarySortOrder }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export default function TabLibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { hasTwoColumns } = useLayout();
  const { status, unreadableCount } = useAppSelector((state) => state.library);
  const entries = useAppSelector(selectSortedEntries);
  const { pickAndImportScore, progress, cancelImport } = useScoreImport();
  const hasList = status === "loaded" && entries.length > 0;

  useEffect(() => void dispatch(loadLibrary()), [dispatch]);

  function openNewScore(): void {
    const names = {
      title: t("library.untitled"),
      guitar: t("editor.tracks.instruments.guitar"),
      bass: t("editor.tracks.instruments.bass"),
    };
    navigation.navigate("Editor", { scoreId: dispatch(addEmptyScore(names)) });
  }

  const newButton = (
    <CapsuleButton label={t("library.new")} icon={Plus} variant="primary" onPress={openNewScore} />
  );
  const sourceButtons = <SourceButtons onImport={() => void pickAndImportScore()} />;
  const unreadableNotice = unreadableCount > 0 && (
    <Notice isError message={t("library.unreadable", { count: unreadableCount })} />
  );
  const headerActions = (
    <>
      {hasTwoColumns && newButton}
      <SortButton />
    </>
  );

  return (
    <Screen
      title={t("library.title")}
      scrollable={!hasList}
      headerActions={hasList && headerActions}
      footer={hasList && !hasTwoColumns && newButton}
    >
      {status === "unloaded" && <LoadingView />}
      {status === "failed" && (
        <EmptyState
          icon={CircleAlert}
          title={t("library.failedTitle")}
          message={t("library.failedMessage")}
        >
          <CapsuleButton
            label={t("common.tryAgain")}
            onPress={() => void dispatch(loadLibrary())}
          />
        </EmptyState>
      )}
      {status === "loaded" && !hasList && (
        <>
          {unreadableNotice}
          <EmptyState
            icon={FileMusic}
            title={t("library.emptyTitle")}
            message={t("library.emptyMessage")}
          >
            {newButton}
            {sourceButtons}
          </EmptyState>
        </>
      )}
      {hasList && <ScoreList entries={entries} buttons={sourceButtons} notice={unreadableNotice} />}
      <JobProgressPopup title={t("files.importing")} progress={progress} onCancel={cancelImport} />
    </Screen>
  );
}
