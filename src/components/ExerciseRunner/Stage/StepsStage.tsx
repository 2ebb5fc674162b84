import type { ReactElement } from "react";
import { View } from "react-native";
import { FlatNeck } from "@/components/FlatNeck";
import { MARK_APPEARANCES } from "@/components/Staff/markAppearances";
import { AppText } from "@/components/ui/AppText";
import { ControlRow } from "@/components/ui/ControlRow";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { VoicingDiagram } from "@/components/VoicingDiagram";
import { useLayout } from "@/hooks/useLayout";
import { useSetting } from "@/hooks/useSetting";
import { useTranslation } from "@/hooks/useTranslation";
import { type ExerciseStep, isChordStep, type StepsExercise } from "@/lib/drills/exercise";
import { getPitchAt, type Instrument } from "@/lib/instrument/geometry";
import { formatPitchClass } from "@/lib/instrument/pitch";
import { createStyles, LAYER_COLORS, RADII, SPACING } from "@/themes";
import { MarkFeedback, useDescribeMark } from "./MarkFeedback";
import type { StageProps } from "./types";

const DIAGRAM_WIDTH = 190;
const MIN_FRET_SPAN = 4;

function useStepText(
  instrument: Instrument,
): (step: ExerciseStep) => { name: string; position?: string } {
  const { t } = useTranslation();
  const accidentalStyle = useSetting("accidentalStyle");
  return (step) => {
    if (isChordStep(step)) return { name: step.name };
    return {
      name: formatPitchClass(getPitchAt(instrument, step), accidentalStyle),
      position: t(step.fret === 0 ? "drills.run.openString" : "drills.run.frettedString", {
        ...step,
      }),
    };
  };
}

export function StepsStage({ exercise, result, phase }: StageProps<StepsExercise>): ReactElement {
  const { instrument, steps } = exercise;
  const styles = useStyles();
  const getStepText = useStepText(instrument);
  const isSideBySide = useLayout().isShort && phase === "running";
  const stepIndex = Math.min(result.marks.length, steps.length - 1);
  const step = steps[stepIndex];
  const { name, position } = getStepText(step);
  const frets = steps.flatMap((other) => (isChordStep(other) ? [] : [other.fret]));
  const lastFret = Math.max(MIN_FRET_SPAN, ...frets);

  return (
    <View style={[styles.stage, phase === "running" && styles.fill]}>
      <View style={[styles.stage, isSideBySide && styles.row]}>
        <View style={isSideBySide && styles.half}>
          <AppText variant="display" centered>
            {name}
          </AppText>
          {position ? (
            <AppText variant="headline" centered>
              {position}
            </AppText>
          ) : null}
        </View>
        <View style={[isSideBySide && styles.half, isChordStep(step) && styles.centered]}>
          {isChordStep(step) ? (
            <VoicingDiagram voicing={step} width={DIAGRAM_WIDTH} />
          ) : (
            <FlatNeck
              stringCount={instrument.openPitches.length}
              firstFret={Math.min(lastFret - MIN_FRET_SPAN, ...frets)}
              lastFret={lastFret}
              focusFret={step.fret}
              dots={[{ ...step, color: LAYER_COLORS.pink, label: name }]}
            />
          )}
        </View>
      </View>
      {phase === "running" && <MarkFeedback marks={result.marks} />}
      {steps.length > 1 && (
        <ControlRow>
          {steps.map((listedStep, index) => (
            <View key={index} style={[styles.step, index === stepIndex && styles.currentStep]}>
              {index < result.marks.length && (
                <Icon size={16} {...MARK_APPEARANCES[result.marks[index].kind]} />
              )}
              <AppText variant="button">{getStepText(listedStep).name}</AppText>
            </View>
          ))}
        </ControlRow>
      )}
    </View>
  );
}

export function StepResults({ exercise, result }: StageProps<StepsExercise>): ReactElement {
  const getStepText = useStepText(exercise.instrument);
  const describeMark = useDescribeMark();
  return (
    <RowGroup>
      {result.marks.map((mark, index) => {
        const { name, position } = getStepText(exercise.steps[index]);
        return (
          <ListRow key={index} label={name} description={position} value={describeMark(mark)}>
            <Icon {...MARK_APPEARANCES[mark.kind]} />
          </ListRow>
        );
      })}
    </RowGroup>
  );
}

const useStyles = createStyles((colors) => ({
  stage: { gap: SPACING.cardGap },
  fill: { flexGrow: 1, justifyContent: "center" },
  row: { flexDirection: "row", alignItems: "center" },
  half: { flex: 1 },
  centered: { alignItems: "center" },
  step: {
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.recessed,
    backgroundColor: colors.recessed,
  },
  currentStep: { borderColor: colors.text },
}));
