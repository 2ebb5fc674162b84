import Lock from "lucide-react-native/icons/lock";
import { Fragment, type ReactElement } from "react";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";
import { findLesson, getLessonNumber, getLessonUnit } from "@/lib/course/catalogue";
import type { Lesson } from "@/lib/course/types";
import { useAppSelector } from "@/store/hooks";
import { selectCourseProgress, selectNextLesson } from "@/store/practice/selectors";
import { UnknownItemScreen } from "./UnknownItemScreen";

function LockedLessonScreen({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nextLesson = useAppSelector(selectNextLesson);
  return (
    <Screen title={t("course.lesson.number", { number: getLessonNumber(lesson) })}>
      <EmptyState
        icon={Lock}
        title={t("course.lesson.lockedTitle", { title: lesson.title })}
        message={t("course.lesson.lockedMessage")}
      >
        {nextLesson && (
          <CapsuleButton
            variant="primary"
            label={t("course.openLesson", { number: getLessonNumber(nextLesson) })}
            onPress={() => navigation.popTo("Lesson", { lessonId: nextLesson.id })}
          />
        )}
        <CapsuleButton
          label={t("course.test.open")}
          onPress={() => navigation.navigate("UnitTest", { unitId: getLessonUnit(lesson).id })}
        />
      </EmptyState>
    </Screen>
  );
}

interface LessonGateProps {
  lessonId: string;
  renderLesson: (lesson: Lesson) => ReactElement;
}

/** Calls `renderLesson` only for a known, unlocked lesson, and remounts it when `lessonId` changes. */
export function LessonGate({ lessonId, renderLesson }: LessonGateProps): ReactElement {
  const progress = useAppSelector(selectCourseProgress);
  const lesson = findLesson(lessonId);
  if (!lesson) return <UnknownItemScreen />;
  if (progress[lesson.id].state === "locked") return <LockedLessonScreen lesson={lesson} />;
  return <Fragment key={lesson.id}>{renderLesson(lesson)}</Fragment>;
}
