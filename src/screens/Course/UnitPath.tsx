import FastForward from "lucide-react-native/icons/fast-forward";
import type { ReactElement } from "react";
import { View } from "react-native";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";
import { countCompletedLessons, type CourseProgress } from "@/lib/course/courseProgress";
import type { Unit } from "@/lib/course/types";
import { LessonRow } from "./LessonRow";

interface UnitPathProps {
  unit: Unit;
  progress: CourseProgress;
}

export function UnitPath({ unit, progress }: UnitPathProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { lessons } = unit;
  return (
    <>
      <View>
        {lessons.map((lesson, index) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            progress={progress[lesson.id]}
            isFirst={index === 0}
            isLast={index === lessons.length - 1}
          />
        ))}
      </View>
      {countCompletedLessons(lessons, progress) < lessons.length && (
        <CapsuleButton
          icon={FastForward}
          label={t("course.test.open")}
          onPress={() => navigation.navigate("UnitTest", { unitId: unit.id })}
        />
      )}
    </>
  );
}
