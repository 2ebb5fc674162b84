import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";
import { getLessonNumber, LESSONS, UNITS } from "@/lib/course/catalogue";
import { countCompletedLessons } from "@/lib/course/courseProgress";
import { useAppSelector } from "@/store/hooks";
import { selectCourseProgress, selectNextLesson } from "@/store/practice/selectors";
import { UnitCard } from "./UnitCard";

const FIRST_COLUMN_UNIT_COUNT = Math.floor(UNITS.length / 2);

export default function CourseScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const progress = useAppSelector(selectCourseProgress);
  const nextLesson = useAppSelector(selectNextLesson);
  const completed = countCompletedLessons(LESSONS, progress);
  const unitCards = UNITS.map((unit) => <UnitCard key={unit.id} unit={unit} progress={progress} />);

  return (
    <Screen
      wide
      title={t("course.title")}
      footer={
        nextLesson && (
          <CapsuleButton
            large
            variant="primary"
            label={t("course.openLesson", { number: getLessonNumber(nextLesson) })}
            onPress={() => navigation.navigate("Lesson", { lessonId: nextLesson.id })}
          />
        )
      }
    >
      <AppText variant="cardTitle">
        {t("course.completedCount", { completed, total: LESSONS.length })}
      </AppText>
      <ProgressBar label={t("course.progress")} fraction={completed / LESSONS.length} />
      <TwoColumns
        first={unitCards.slice(0, FIRST_COLUMN_UNIT_COUNT)}
        second={unitCards.slice(FIRST_COLUMN_UNIT_COUNT)}
      />
    </Screen>
  );
}
