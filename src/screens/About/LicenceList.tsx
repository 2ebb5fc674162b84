import { type ReactElement, useState } from "react";
import { AppText } from "@/components/ui/AppText";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import notices from "@/data/generated/notices.json";
import { useTranslation } from "@/hooks/useTranslation";

interface Notice {
  name: string;
  licence: string;
  description: string;
  textIndex: number | null;
}

export function LicenceList(): ReactElement {
  const { t } = useTranslation();
  const [showsPackages, setShowsPackages] = useState(false);
  const [sheet, setSheet] = useState<{ isOpen: boolean; notice: Notice } | null>(null);
  const listedNotices: Notice[] = showsPackages
    ? [...notices.assets, ...notices.packages]
    : notices.assets;

  return (
    <>
      <RowGroup>
        {listedNotices.map((notice) => (
          <ListRow
            key={notice.name}
            label={notice.name}
            value={notice.licence}
            onPress={() => setSheet({ isOpen: true, notice })}
          />
        ))}
      </RowGroup>
      {!showsPackages && (
        <CapsuleButton
          label={t("about.showPackages", { total: notices.packages.length })}
          onPress={() => setShowsPackages(true)}
        />
      )}
      {sheet && (
        <BottomSheet
          visible={sheet.isOpen}
          title={sheet.notice.name}
          size="content"
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        >
          <AppText>{sheet.notice.description || sheet.notice.licence}</AppText>
          {sheet.notice.textIndex !== null && (
            <AppText variant="caption" color="textSecondary" selectable>
              {notices.licenceTexts[sheet.notice.textIndex]}
            </AppText>
          )}
        </BottomSheet>
      )}
    </>
  );
}
