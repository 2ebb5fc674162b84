import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { LessonGate } from "@/components/CourseScreens/LessonGate";
import { LessonStatus } from "@/components/CourseScreens/LessonStatus";
import { TuningNotice } from "@/components/CourseScreens/TuningNotice";
import { AppText } from "@/components/ui/AppText";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Screen } from "@/components/ui/Screen";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useAppNavigation, useRouteParams } from "@/hooks/useAppNavigation";
import { useKeepScreenAwake } from "@/hooks/useKeepScreenAwake";
import { useTranslation } from "@/hooks/useTranslation";
import { getLessonNumber, getLessonUnit } from "@/lib/course/catalogue";
import type { Lesson } from "@/lib/course/types";
import { useAppSelector } from "@/store/hooks";
import { selectCourseProgress } from "@/store/practice/selectors";
import { Picture } from "./Picture";
import { Teaching } from "./Teaching";

function LessonPage({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const progress = useAppSelector(selectCourseProgress)[lesson.id];
  useKeepScreenAwake();
  return (
    <Screen
      wide
      title={t("course.lesson.numberAndUnit", {
        number: getLessonNumber(lesson),
        unit: getLessonUnit(lesson).title,
      })}
      footer={
        <CapsuleButton
          large
          variant="primary"
          label={t("course.lesson.openExercise")}
          onPress={() => navigation.navigate("LessonExercise", { lessonId: lesson.id })}
        />
      }
    >
      <View style={styles.introduction}>
        <AppText role="heading" aria-level={2} variant="headline">
          {lesson.title}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {lesson.goal}
        </AppText>
        {progress.state === "completed" && <LessonStatus progress={progress} />}
      </View>
      <TuningNotice />
      <TwoColumns first={<Picture lesson={lesson} />} second={<Teaching lesson={lesson} />} />
    </Screen>
  );
}

export default function LessonScreen(): ReactElement {
  const { lessonId } = useRouteParams<"Lesson">();
  return (
    <LessonGate lessonId={lessonId} renderLesson={(lesson) => <LessonPage lesson={lesson} />} />
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 4, marginHorizontal: 4 },
});
