import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { View } from "react-native";
import { LessonStatus } from "@/components/CourseScreens/LessonStatus";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";
import { getLessonNumber } from "@/lib/course/catalogue";
import type { LessonProgress } from "@/lib/course/lessonProgress";
import type { Lesson } from "@/lib/course/types";
import { createStyles, RADII } from "@/themes";

const ICON_BY_STATE = {
  locked: { icon: Lock, color: "textSecondary" },
  available: { icon: Play, color: "onPrimary" },
  completed: { icon: Check, color: "onStatusFill" },
} as const;

interface LessonRowProps {
  lesson: Lesson;
  progress: LessonProgress;
  isFirst: boolean;
  isLast: boolean;
}

/** One node of a unit's path, connected to its neighbours by a vertical line. */
export function LessonRow({ lesson, progress, isFirst, isLast }: LessonRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { state } = progress;
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate("Lesson", { lessonId: lesson.id })}
    >
      <View style={styles.path}>
        <View style={[styles.connector, isFirst && styles.hidden]} />
        <View style={[styles.node, styles[state]]}>
          <Icon size={18} {...ICON_BY_STATE[state]} />
        </View>
        <View style={[styles.connector, isLast && styles.hidden]} />
      </View>
      <View style={styles.text}>
        <AppText
          variant={state === "available" ? "cardTitle" : "label"}
          color={state === "locked" ? "textSecondary" : "text"}
        >
          {t("course.lesson.numberedTitle", {
            number: getLessonNumber(lesson),
            title: lesson.title,
          })}
        </AppText>
        <LessonStatus progress={progress} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: "row", gap: 14 },
  path: { alignItems: "center" },
  connector: { flex: 1, width: 2, backgroundColor: colors.controlOutline },
  hidden: { opacity: 0 },
  node: { padding: 10, borderRadius: RADII.pill },
  locked: { backgroundColor: colors.recessed },
  available: { backgroundColor: colors.primary },
  completed: { backgroundColor: colors.successFill },
  text: { flex: 1, gap: 1, paddingVertical: 11 },
}));
