import Gauge from "lucide-react-native/icons/gauge";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";
import type { Lesson } from "@/lib/course/types";
import { STANDARD_TUNING } from "@/lib/instrument/tuning";
import { useAppDispatch } from "@/store/hooks";
import { setTunerTuning } from "@/store/tunings/tuningsSlice";
import { SPACING } from "@/themes";

export function Teaching({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  function openTuner(): void {
    dispatch(setTunerTuning(STANDARD_TUNING.id));
    navigation.popTo("Home", { screen: "Tuner" });
  }

  return (
    <>
      <SectionHeading title={t("course.lesson.teaching")} />
      {lesson.teaching.map((paragraph) => (
        <AppText key={paragraph} variant="label" style={styles.paragraph}>
          {paragraph}
        </AppText>
      ))}
      <SectionHeading title={t("course.lesson.mistakes")} />
      <RowGroup>
        {lesson.mistakes.map(({ symptom, fix }) => (
          <View key={symptom} accessible style={styles.mistake}>
            <AppText variant="button">{symptom}</AppText>
            <AppText color="textSecondary">{fix}</AppText>
          </View>
        ))}
      </RowGroup>
      {lesson.linksToTuner && (
        <CapsuleButton icon={Gauge} label={t("course.lesson.openTuner")} onPress={openTuner} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  paragraph: { marginHorizontal: 4, lineHeight: 23 },
  mistake: { gap: 3, paddingVertical: SPACING.cardGap },
});
