import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";

/** Shown when a link has an unknown `lessonId` or `unitId`. */
export function UnknownItemScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t("course.title")}>
      <EmptyState icon={SearchX} title={t("course.unknownTitle")}>
        <CapsuleButton
          variant="primary"
          label={t("course.openCourse")}
          onPress={() => navigation.popTo("Course")}
        />
      </EmptyState>
    </Screen>
  );
}
