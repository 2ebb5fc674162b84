import FileMusic from "lucide-react-native/icons/file-music";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { JobProgressPopup } from "@/components/JobProgressPopup";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { ControlRow } from "@/components/ui/ControlRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { PickerPill } from "@/components/ui/PickerPill";
import { Screen } from "@/components/ui/Screen";
import { useLayout } from "@/hooks/useLayout";
import { useSetting } from "@/hooks/useSetting";
import { useTranslation } from "@/hooks/useTranslation";
import type { DrawSystem } from "@/lib/engraving/draw/drawSystem";
import { layOutDocument } from "@/lib/pdf/layout/documentLayout";
import { getDefaultPdfSettings } from "@/lib/pdf/settings";
import type { Score } from "@/lib/score/types";
import { useAppSelector } from "@/store/hooks";
import { selectTunings } from "@/store/tunings/selectors";
import { SPACING } from "@/themes";
import { OptionsForm } from "./OptionsForm";
import { PageList } from "./PageList";
import { usePdfExport } from "./usePdfExport";

const OPTIONS_COLUMN_WIDTH = 300;

interface ExportViewProps {
  score: Score;
  drawSystem: DrawSystem;
}

export function ExportView({ score, drawSystem }: ExportViewProps): ReactElement {
  const { t } = useTranslation();
  const { hasTwoColumns } = useLayout();
  const tunings = useAppSelector(selectTunings);
  const leftHanded = useSetting("leftHanded");
  const { progress, exportPdf, cancelExport } = usePdfExport();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [settings, setSettings] = useState(() =>
    getDefaultPdfSettings(score, new Intl.DateTimeFormat().resolvedOptions().locale),
  );
  const layout = useMemo(
    () => layOutDocument({ ...settings, score, tunings, leftHanded, t, drawSystem }),
    [settings, score, tunings, leftHanded, t, drawSystem],
  );
  const pageCount = layout.pages.length;

  const optionsForm = (
    <OptionsForm
      tracks={score.tracks}
      settings={settings}
      onChange={(changes) => setSettings({ ...settings, ...changes })}
    />
  );
  const exportButton = (
    <CapsuleButton
      large
      variant="primary"
      icon={Share}
      label={t("pdf.export", { count: pageCount })}
      disabled={pageCount === 0}
      onPress={() => void exportPdf(layout)}
    />
  );

  return (
    <Screen title={t("pdf.title")} scrollable={false} footer={exportButton}>
      <View style={[styles.body, hasTwoColumns && styles.columns]}>
        {hasTwoColumns ? (
          <ScrollView style={styles.optionsColumn} contentContainerStyle={styles.options}>
            {optionsForm}
          </ScrollView>
        ) : (
          <ControlRow>
            <PickerPill
              caption={t("pdf.options")}
              value={t("pdf.summary", {
                paperSize: t(`pdf.paperSizes.${settings.paperSize}`),
                count: settings.trackIndices.length,
              })}
              onPress={() => setIsSheetVisible(true)}
            />
          </ControlRow>
        )}
        {pageCount > 0 ? (
          <PageList layout={layout} />
        ) : (
          <EmptyState
            icon={FileMusic}
            title={t("pdf.noTracksTitle")}
            message={t("pdf.noTracksMessage")}
          />
        )}
      </View>
      <BottomSheet
        visible={isSheetVisible && !hasTwoColumns}
        title={t("pdf.options")}
        onClose={() => setIsSheetVisible(false)}
      >
        {optionsForm}
      </BottomSheet>
      <JobProgressPopup title={t("pdf.creating")} progress={progress} onCancel={cancelExport} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.cardGap, paddingHorizontal: SPACING.page },
  columns: { flexDirection: "row" },
  optionsColumn: { flexGrow: 0, flexShrink: 0, width: OPTIONS_COLUMN_WIDTH },
  options: { gap: SPACING.cardGap },
});
