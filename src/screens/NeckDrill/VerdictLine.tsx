import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useIosAnnouncement } from "@/hooks/useIosAnnouncement";
import { getPitchClass } from "@/lib/instrument/pitch";
import type { DrillSession, Verdict } from "@/lib/trainer/session";

interface VerdictLineProps {
  session: DrillSession;
  isListening: boolean;
}

export function VerdictLine({ session, isListening }: VerdictLineProps): ReactElement {
  const { t } = useTranslation();
  const { prompt, verdict } = session;

  function describeVerdict({ isCorrect, response }: Verdict): string {
    const answer = prompt.answerLabel;
    if (isCorrect) return t("fretboard.drill.correct", { answer });
    if (response.kind === "option") return t("fretboard.drill.wrong", { answer });
    if (response.kind === "position") return t("fretboard.drill.wrongPosition", { answer });
    const note = prompt.noteLabels[getPitchClass(response.pitch)];
    if (note === answer) return t("fretboard.drill.wrongOctave", { note });
    return t("fretboard.drill.wrongPitch", { answer, note });
  }

  const message = verdict && describeVerdict(verdict);
  const color = verdict?.isCorrect ? "successText" : "dangerText";

  useIosAnnouncement(message);

  return (
    <View role="status" aria-live="polite" style={styles.line}>
      {verdict && (
        <>
          <Icon icon={verdict.isCorrect ? CircleCheck : CircleX} color={color} />
          <AppText variant="title" color={color} style={styles.message}>
            {message}
          </AppText>
        </>
      )}
      {!verdict && isListening && (
        <AppText color="textSecondary">{t("fretboard.drill.listening")}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 30,
  },
  message: { flexShrink: 1 },
});
