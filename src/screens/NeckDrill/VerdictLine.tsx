import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import { type ReactElement, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useIosAnnouncement } from "@/hooks/useIosAnnouncement";
import { useTranslation } from "@/hooks/useTranslation";
import { getPitchClass } from "@/lib/instrument/pitch";
import type { DrillPrompt } from "@/lib/trainer/prompts/types";
import type { Verdict } from "@/lib/trainer/session";
import { VerdictContext } from "./verdictContext";

interface VerdictLineProps {
  prompt: DrillPrompt;
  isListening: boolean;
}

export function VerdictLine({ prompt, isListening }: VerdictLineProps): ReactElement {
  const { t } = useTranslation();
  const verdict = useContext(VerdictContext);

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

  // Both icons stay mounted, so that a verdict creates no views.
  return (
    <View role="status" aria-live="polite" style={styles.line}>
      <View style={verdict?.isCorrect !== true && styles.hidden}>
        <Icon icon={CircleCheck} color="successText" />
      </View>
      <View style={verdict?.isCorrect !== false && styles.hidden}>
        <Icon icon={CircleX} color="dangerText" />
      </View>
      {!verdict && isListening ? (
        <AppText color="textSecondary">{t("fretboard.drill.listening")}</AppText>
      ) : (
        <AppText variant="title" color={color} style={styles.message}>
          {message}
        </AppText>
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
  hidden: { position: "absolute", opacity: 0 },
});
