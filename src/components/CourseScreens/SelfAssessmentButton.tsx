import ListChecks from "lucide-react-native/icons/list-checks";
import { type ReactElement, useState } from "react";
import { AppText } from "@/components/ui/AppText";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { RowGroup } from "@/components/ui/RowGroup";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useTranslation } from "@/hooks/useTranslation";
import { toggleItem } from "@/lib/common/toggleItem";

interface SelfAssessmentButtonProps {
  checklist: readonly string[];
  /** Called once the user has confirmed every statement of `checklist`. */
  onConfirm: () => void;
}

export function SelfAssessmentButton({
  checklist,
  onConfirm,
}: SelfAssessmentButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [checkedStatements, setCheckedStatements] = useState<readonly string[]>([]);

  function confirmChecklist(): void {
    setIsSheetOpen(false);
    onConfirm();
  }

  return (
    <>
      <CapsuleButton
        icon={ListChecks}
        label={t("course.selfAssessment.open")}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        visible={isSheetOpen}
        size="content"
        title={t("course.selfAssessment.title")}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <CapsuleButton
            large
            variant="primary"
            label={t("course.selfAssessment.confirm")}
            disabled={checkedStatements.length < checklist.length}
            onPress={confirmChecklist}
          />
        }
      >
        <AppText color="textSecondary">{t("course.selfAssessment.intro")}</AppText>
        <RowGroup>
          {checklist.map((statement) => (
            <SwitchRow
              key={statement}
              label={statement}
              value={checkedStatements.includes(statement)}
              onChange={() => setCheckedStatements(toggleItem(checkedStatements, statement))}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
