import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactElement } from "react";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";

/** Replaces the form when a link refers to a session or timer that does not exist. */
export function MissingSessionScreen({ reason }: { reason: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t("journal.title")}>
      <EmptyState icon={NotebookPen} title={reason}>
        <CapsuleButton
          variant="primary"
          label={t("journal.entry.openJournal")}
          onPress={() => navigation.popTo("Journal")}
        />
      </EmptyState>
    </Screen>
  );
}
