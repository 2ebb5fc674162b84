import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ReorderList } from "@/components/ui/ReorderList";
import { Touchable } from "@/components/ui/Touchable";
import { useTranslation } from "@/hooks/useTranslation";
import { resolveStep } from "@/lib/theory/progressions";
import type { KeyMode } from "@/lib/theory/spelling";
import { MIN_TARGET_SIZE, SPACING } from "@/themes";
import { StepSheet } from "./StepSheet";
import type { DraftStep } from "./useProgressionDraft";

interface StepListProps {
  steps: readonly DraftStep[];
  tonic: string;
  mode: KeyMode;
  onChange: (steps: DraftStep[]) => void;
}

export function StepList({ steps, tonic, mode, onChange }: StepListProps): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState({ isOpen: false, stepId: "" });
  const editedStep = steps.find(({ id }) => id === sheet.stepId);

  function moveStep(fromIndex: number, toIndex: number): void {
    const reorderedSteps = steps.filter((_, index) => index !== fromIndex);
    reorderedSteps.splice(toIndex, 0, steps[fromIndex]);
    onChange(reorderedSteps);
  }

  function renderStep(step: DraftStep, grip: ReactElement, index: number): ReactElement {
    const { label, numeral } = resolveStep(step, tonic, mode);
    return (
      <Card style={styles.row}>
        <Touchable
          aria-label={t("theory.editor.editChord", { number: index + 1, chord: label })}
          onPress={() => setSheet({ isOpen: true, stepId: step.id })}
          style={styles.summary}
        >
          <AppText variant="cardTitle">{label}</AppText>
          <AppText variant="mono" color="textSecondary">
            {`${numeral} · ${t("theory.editor.bars", { count: step.barCount })}`}
          </AppText>
        </Touchable>
        <IconButton
          icon={X}
          variant="plain"
          label={t("theory.editor.removeChord", { chord: label })}
          onPress={() => onChange(steps.filter(({ id }) => id !== step.id))}
        />
        {grip}
      </Card>
    );
  }

  return (
    <>
      <ReorderList
        items={steps}
        getItemName={(step) => resolveStep(step, tonic, mode).label}
        renderItem={renderStep}
        onMove={moveStep}
      />
      {editedStep && (
        <StepSheet
          visible={sheet.isOpen}
          step={editedStep}
          tonic={tonic}
          mode={mode}
          onChange={(changes) =>
            onChange(steps.map((step) => (step === editedStep ? { ...step, ...changes } : step)))
          }
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    padding: 6,
    paddingLeft: SPACING.card,
  },
  summary: { flex: 1, justifyContent: "center", minHeight: MIN_TARGET_SIZE },
});
