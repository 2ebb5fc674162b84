import type { ReactElement } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Chip } from "@/components/ui/Chip";
import { ControlRow } from "@/components/ui/ControlRow";
import { Grid } from "@/components/ui/Grid";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Stepper } from "@/components/ui/Stepper";
import { usePlayChord } from "@/hooks/usePlayChord";
import { useTranslation } from "@/hooks/useTranslation";
import { formatNoteName } from "@/lib/instrument/pitch";
import { ARPEGGIOS } from "@/lib/theory/patterns";
import { type ResolvedChord, resolveStep } from "@/lib/theory/progressions";
import { MAX_STEP_BAR_COUNT, type ProgressionStep } from "@/lib/theory/progressionSchema";
import { CHROMATIC_INTERVALS, type KeyMode } from "@/lib/theory/spelling";
import { SPACING } from "@/themes";

interface StepSheetProps {
  visible: boolean;
  step: ProgressionStep;
  tonic: string;
  mode: KeyMode;
  onChange: (changes: Partial<ProgressionStep>) => void;
  onClose: () => void;
}

export function StepSheet({
  visible,
  step,
  tonic,
  mode,
  onChange,
  onClose,
}: StepSheetProps): ReactElement {
  const { t } = useTranslation();
  const playChord = usePlayChord();
  const previewChanges = (changes: Partial<ProgressionStep>): ResolvedChord =>
    resolveStep({ ...step, ...changes }, tonic, mode);

  function changeChord(changes: Partial<ProgressionStep>): void {
    playChord(previewChanges(changes));
    onChange(changes);
  }

  return (
    <BottomSheet
      visible={visible}
      title={resolveStep(step, tonic, mode).label}
      size="content"
      onClose={onClose}
      onConfirm={onClose}
    >
      <RowGroup>
        <ListRow label={t("theory.editor.length")}>
          <Stepper
            label={t("theory.editor.length")}
            value={step.barCount}
            minimum={1}
            maximum={MAX_STEP_BAR_COUNT}
            valueText={t("theory.editor.bars", { count: step.barCount })}
            onChange={(barCount) => onChange({ barCount })}
          />
        </ListRow>
      </RowGroup>
      <SectionHeading title={t("theory.editor.root")} />
      <Grid columnCount={4} gap={SPACING.controlGap}>
        {CHROMATIC_INTERVALS.map((degree) => (
          <Chip
            key={degree}
            label={formatNoteName(previewChanges({ degree }).root)}
            selected={degree === step.degree}
            onPress={() => changeChord({ degree })}
          />
        ))}
      </Grid>
      <SectionHeading title={t("theory.editor.quality")} />
      <ControlRow>
        {ARPEGGIOS.map(({ chordSuffix, name }) => (
          <Chip
            key={name}
            label={previewChanges({ chordSuffix }).label}
            aria-label={name}
            selected={chordSuffix === step.chordSuffix}
            onPress={() => changeChord({ chordSuffix })}
          />
        ))}
      </ControlRow>
    </BottomSheet>
  );
}
