import Dumbbell from "lucide-react-native/icons/dumbbell";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { DailyProgress } from "@/components/DailyProgress";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";
import { getLessonNumber, LESSONS } from "@/lib/course/catalogue";
import { selectWeakestPracticeDrill } from "@/store/drills/selectors";
import { useAppSelector } from "@/store/hooks";
import { selectNextLesson } from "@/store/practice/selectors";
import { SPACING } from "@/themes";
import { SessionControls } from "./SessionControls";

function NextLessonRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lesson = useAppSelector(selectNextLesson);
  if (!lesson) {
    return (
      <ListRow
        icon={Trophy}
        label={t("practice.courseFinished")}
        description={t("practice.courseFinishedHint")}
        onPress={() => navigation.navigate("Course")}
      />
    );
  }
  return (
    <ListRow
      icon={GraduationCap}
      label={lesson.title}
      description={t("practice.nextLesson", {
        number: getLessonNumber(lesson),
        total: LESSONS.length,
      })}
      onPress={() => navigation.navigate("Lesson", { lessonId: lesson.id })}
    />
  );
}

function WeakestDrillRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { drillId, percent } = useAppSelector(selectWeakestPracticeDrill);
  return (
    <ListRow
      icon={Dumbbell}
      label={t(`drills.kinds.${drillId}.title`)}
      description={
        percent === null ? t("practice.untriedDrill") : t("practice.weakestDrill", { percent })
      }
      onPress={() => navigation.navigate("Drill", { drillId })}
    />
  );
}

export function TodayCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="button" color="textSecondary">
        {t("practice.today")}
      </AppText>
      <DailyProgress />
      <View style={styles.sessionControls}>
        <SessionControls />
      </View>
      <View>
        <NextLessonRow />
        <WeakestDrillRow />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sessionControls: { gap: SPACING.controlGap, marginTop: SPACING.controlGap },
});
