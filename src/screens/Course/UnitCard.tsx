import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Lock from "lucide-react-native/icons/lock";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useTranslation } from "@/hooks/useTranslation";
import { UNITS } from "@/lib/course/catalogue";
import { countCompletedLessons, type CourseProgress } from "@/lib/course/courseProgress";
import type { Unit } from "@/lib/course/types";
import { SPACING } from "@/themes";
import { UnitPath } from "./UnitPath";

interface UnitCardProps {
  unit: Unit;
  progress: CourseProgress;
}

/** Until the user toggles it, a unit is expanded while it has an available lesson. */
export function UnitCard({ unit, progress }: UnitCardProps): ReactElement {
  const { t } = useTranslation();
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean | null>(null);
  const hasAvailableLesson = unit.lessons.some(({ id }) => progress[id].state === "available");
  const isExpanded = isExpandedByUser ?? hasAvailableLesson;
  const completed = countCompletedLessons(unit.lessons, progress);
  const total = unit.lessons.length;

  return (
    <Card>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.header}
        onPress={() => setIsExpandedByUser(!isExpanded)}
      >
        <View style={styles.text}>
          <AppText variant="caption" color="textSecondary">
            {t("course.unitProgress", { number: UNITS.indexOf(unit) + 1, completed, total })}
          </AppText>
          <AppText variant="title">{unit.title}</AppText>
          <AppText variant="description" color="textSecondary">
            {unit.summary}
          </AppText>
        </View>
        {completed === total && <Icon icon={CircleCheck} size={20} color="successText" />}
        {completed === 0 && !hasAvailableLesson && (
          <Icon icon={Lock} size={16} color="textSecondary" />
        )}
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && <UnitPath unit={unit} progress={progress} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.controlGap },
  text: { flex: 1, gap: 2 },
});
