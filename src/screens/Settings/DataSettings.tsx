import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useFeedback } from "@/hooks/useFeedback";
import { useSetting } from "@/hooks/useSetting";
import { useTranslation } from "@/hooks/useTranslation";
import { useAppDispatch } from "@/store/hooks";
import { deleteAllData } from "@/store/persistence/deleteAllData";
import { updateSettings } from "@/store/settings/settingsSlice";
import { BackupSettings } from "./BackupSettings";

export function DataSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirmAction, showToast } = useFeedback();
  const isAnalyticsOn = useSetting("analytics");

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("settings.deleteTitle"),
      message: t("settings.deleteMessage"),
      confirmLabel: t("settings.deleteConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await dispatch(deleteAllData());
      showToast({ message: t("settings.deleted") });
    } catch {
      showToast({ message: t("settings.deleteFailed"), isError: true });
    }
  }

  return (
    <>
      <SectionHeading title={t("settings.dataHeading")} />
      <BackupSettings />
      <RowGroup>
        <SwitchRow
          label={t("settings.analytics")}
          description={t("settings.analyticsDescription")}
          value={isAnalyticsOn}
          onChange={(analytics) => dispatch(updateSettings({ analytics }))}
        />
        <ListRow label={t("settings.deleteAll")} isDestructive onPress={confirmDeletion} />
      </RowGroup>
    </>
  );
}
