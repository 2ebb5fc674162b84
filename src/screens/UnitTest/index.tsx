import type { ReactElement } from "react";
import { AssessmentScreen } from "@/components/CourseScreens/AssessmentScreen";
import { UnknownItemScreen } from "@/components/CourseScreens/UnknownItemScreen";
import { AppText } from "@/components/ui/AppText";
import { useAppNavigation, useRouteParams } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";
import { findUnit } from "@/lib/course/catalogue";
import { useAppDispatch } from "@/store/hooks";
import { recordUnitTestAttempt } from "@/store/practice/thunks";

export default function UnitTestScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const unit = findUnit(useRouteParams<"UnitTest">().unitId);
  if (!unit) return <UnknownItemScreen />;
  return (
    <AssessmentScreen
      key={unit.id}
      title={t("course.test.title", { unit: unit.title })}
      assessment={unit.test}
      continueAction={{ label: t("course.openCourse"), onPress: () => navigation.popTo("Course") }}
      onAttempt={(attempt) => dispatch(recordUnitTestAttempt(unit, attempt))}
    >
      <AppText color="textSecondary">
        {t("course.test.intro", { count: unit.lessons.length })}
      </AppText>
    </AssessmentScreen>
  );
}
