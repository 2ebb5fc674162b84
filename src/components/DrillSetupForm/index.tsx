import type { ReactElement } from "react";
import { OptionRow } from "@/components/ui/OptionRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { StepperRow } from "@/components/ui/StepperRow";
import { useTranslation } from "@/hooks/useTranslation";
import { formatClockTime } from "@/lib/common/formatClockTime";
import {
  NOTES_PER_BEAT_OPTIONS,
  PICKING_PATTERNS,
  STRUMMING_PATTERNS,
} from "@/lib/drills/patterns";
import { TEMPO_STEP } from "@/lib/drills/records";
import {
  type DrillSetup,
  DURATION_LIMITS_SEC,
  MEASURE_COUNT_LIMITS,
  PASS_COUNT_LIMITS,
  TEMPO_LIMITS,
} from "@/lib/drills/setup";
import type { Score } from "@/lib/score/types";
import { ChordFields } from "./ChordFields";
import { PatternSlots } from "./PatternSlots";
import { ScoreFields } from "./ScoreFields";

interface FieldProps {
  setup: DrillSetup;
  onChange: (setup: DrillSetup) => void;
}

function PatternRow({ setup, onChange }: FieldProps): ReactElement | null {
  const { t } = useTranslation();
  switch (setup.kind) {
    case "picking":
      return (
        <OptionRow
          label={t("drills.setup.pattern")}
          options={PICKING_PATTERNS.map(({ id, name, description }) => ({
            value: id,
            label: name,
            description,
          }))}
          value={setup.patternId}
          onChange={(patternId) => onChange({ ...setup, patternId })}
        />
      );
    case "strumming":
      return (
        <OptionRow
          label={t("drills.setup.pattern")}
          placeholder={t("drills.setup.ownPattern")}
          options={STRUMMING_PATTERNS.map(({ pattern, name, description }) => ({
            value: pattern,
            label: name,
            description,
          }))}
          value={setup.pattern}
          onChange={(pattern) => onChange({ ...setup, pattern })}
        />
      );
    case "timing":
      return (
        <OptionRow
          label={t("drills.setup.subdivision")}
          options={NOTES_PER_BEAT_OPTIONS.map((value) => ({
            value,
            label: t(`drills.subdivisions.${value}`),
          }))}
          value={setup.notesPerBeat}
          onChange={(notesPerBeat) => onChange({ ...setup, notesPerBeat })}
        />
      );
    default:
      return null;
  }
}

function LengthRow({ setup, onChange }: FieldProps): ReactElement {
  const { t } = useTranslation();
  switch (setup.kind) {
    case "changes":
      return (
        <StepperRow
          {...DURATION_LIMITS_SEC}
          label={t("drills.setup.length")}
          value={setup.durationSec}
          valueText={formatClockTime(setup.durationSec)}
          step={DURATION_LIMITS_SEC.minimum}
          onChange={(durationSec) => onChange({ ...setup, durationSec })}
        />
      );
    case "score":
      return (
        <StepperRow
          {...PASS_COUNT_LIMITS}
          label={t("drills.setup.passes")}
          value={setup.passCount}
          onChange={(passCount) => onChange({ ...setup, passCount })}
        />
      );
    default:
      return (
        <StepperRow
          {...MEASURE_COUNT_LIMITS}
          label={t("drills.setup.measures")}
          value={setup.measureCount}
          step={MEASURE_COUNT_LIMITS.minimum}
          onChange={(measureCount) => onChange({ ...setup, measureCount })}
        />
      );
  }
}

interface DrillSetupFormProps extends FieldProps {
  /** Adds what only a custom drill may set: any chords, its own strokes and its length. */
  isCustom?: boolean;
  /** The score that a set-up of the "score" kind refers to. */
  score?: Score | null;
}

export function DrillSetupForm({
  setup,
  onChange,
  isCustom = false,
  score,
}: DrillSetupFormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {setup.kind === "score" && <ScoreFields setup={setup} score={score} onChange={onChange} />}
      {"chordNames" in setup && (
        <ChordFields
          chordNames={setup.chordNames}
          minimumCount={setup.kind === "changes" ? 2 : 1}
          isCustom={isCustom}
          onChange={(chordNames) => onChange({ ...setup, chordNames })}
        />
      )}
      {(isCustom || "tempo" in setup) && (
        <RowGroup>
          {"measureCount" in setup && <PatternRow setup={setup} onChange={onChange} />}
          {"tempo" in setup && (
            <StepperRow
              {...TEMPO_LIMITS}
              label={t("drills.setup.tempo")}
              value={setup.tempo}
              valueText={t("drills.bpm", { value: setup.tempo })}
              step={TEMPO_STEP}
              onChange={(tempo) => onChange({ ...setup, tempo })}
            />
          )}
          {isCustom && <LengthRow setup={setup} onChange={onChange} />}
        </RowGroup>
      )}
      {isCustom && setup.kind === "strumming" && (
        <PatternSlots
          pattern={setup.pattern}
          onChange={(pattern) => onChange({ ...setup, pattern })}
        />
      )}
    </>
  );
}
