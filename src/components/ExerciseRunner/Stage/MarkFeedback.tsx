import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MARK_APPEARANCES } from "@/components/Staff/markAppearances";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SpringView } from "@/components/ui/SpringView";
import { useSetting } from "@/hooks/useSetting";
import { useTranslation } from "@/hooks/useTranslation";
import type { Mark } from "@/lib/drills/exercise";
import { formatPitch, formatPitchClass } from "@/lib/instrument/pitch";

/** Returns a function that says in a few words how a mark came about. */
export function useDescribeMark(): (mark: Mark) => string {
  const { t } = useTranslation();
  const accidentalStyle = useSetting("accidentalStyle");
  return ({ kind, offsetMs = 0, heardPitch, missingPitch, isSilent }) => {
    if (kind === "hit") return t("drills.feedback.hit");
    if (kind !== "missed") return t(`drills.offset.${kind}`, { value: Math.abs(offsetMs) });
    if (heardPitch !== undefined) {
      return t("drills.feedback.heardNote", { note: formatPitch(heardPitch, accidentalStyle) });
    }
    if (missingPitch !== undefined) {
      const note = formatPitchClass(missingPitch, accidentalStyle);
      return t("drills.feedback.missingNote", { note });
    }
    return t(isSilent ? "drills.marks.missed" : "drills.feedback.unclean");
  };
}

/** The latest mark, large enough to read while playing. */
export function MarkFeedback({ marks }: { marks: readonly Mark[] }): ReactElement {
  const { t } = useTranslation();
  const describeMark = useDescribeMark();
  const mark = marks.at(-1);
  if (!mark) {
    return (
      <View style={styles.line}>
        <AppText variant="headline" color="textSecondary">
          {t("drills.run.listening")}
        </AppText>
      </View>
    );
  }
  const { icon, color } = MARK_APPEARANCES[mark.kind];
  return (
    <SpringView trigger={marks.length} style={styles.line}>
      <Icon icon={icon} color={color} size={28} />
      <AppText variant="headline" color={color} style={styles.text}>
        {describeMark(mark)}
      </AppText>
    </SpringView>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 44,
  },
  text: { flexShrink: 1 },
});
