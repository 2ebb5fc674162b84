import { type ReactElement, useState } from "react";
import { ProSheet } from "@/components/ProSheet";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";
import { useAppSelector } from "@/store/hooks";

export function AppSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isUnlocked = useAppSelector((state) => state.pro.unlocked);
  const [isProSheetOpen, setIsProSheetOpen] = useState(false);
  return (
    <>
      <SectionHeading title={t("common.appName")} />
      <RowGroup>
        <ListRow
          label={t("pro.title")}
          value={t(isUnlocked ? "settings.proUnlocked" : "settings.proLocked")}
          onPress={() => setIsProSheetOpen(true)}
        />
        <ListRow label={t("about.title")} onPress={() => navigation.navigate("About")} />
      </RowGroup>
      <ProSheet visible={isProSheetOpen} onClose={() => setIsProSheetOpen(false)} />
    </>
  );
}
