import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Chip } from "@/components/ui/Chip";
import { ControlRow } from "@/components/ui/ControlRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { StepperRow } from "@/components/ui/StepperRow";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useTranslation } from "@/hooks/useTranslation";
import { createRange } from "@/lib/common/math";
import { moveByMeasures } from "@/lib/editor/cursor";
import { insertMeasure } from "@/lib/editor/structure";
import { updateBar } from "@/lib/score/edits/measures";
import { type Bar, MAX_REPEAT_COUNT, MIN_REPEAT_COUNT } from "@/lib/score/types";
import { selectOpenScore } from "@/store/editor/selectors";
import { useAppSelector } from "@/store/hooks";
import { useRunCommand } from "../useRunCommand";
import { SignatureSettings } from "./SignatureSettings";

const MIN_OFFERED_ENDING_COUNT = 4;

interface BarSettingsProps {
  bar: Bar;
  onChange: (fields: Partial<Bar>) => void;
}

function RepeatRows({ bar, onChange }: BarSettingsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SwitchRow
        label={t("editor.measure.repeatStart")}
        value={bar.repeatStart ?? false}
        onChange={(isOn) => onChange({ repeatStart: isOn || undefined })}
      />
      <SwitchRow
        label={t("editor.measure.repeatEnd")}
        value={bar.repeatCount !== undefined}
        onChange={(isOn) => onChange({ repeatCount: isOn ? MIN_REPEAT_COUNT : undefined })}
      />
      {bar.repeatCount !== undefined && (
        <StepperRow
          label={t("editor.measure.repeatCount")}
          value={bar.repeatCount}
          minimum={MIN_REPEAT_COUNT}
          maximum={MAX_REPEAT_COUNT}
          onChange={(repeatCount) => onChange({ repeatCount })}
        />
      )}
      <SwitchRow
        label={t("editor.measure.pickup")}
        description={t("editor.measure.pickupDescription")}
        value={bar.pickup ?? false}
        onChange={(isOn) => onChange({ pickup: isOn || undefined })}
      />
    </RowGroup>
  );
}

function EndingChips({ bar: { endings = [] }, onChange }: BarSettingsProps): ReactElement {
  const { t } = useTranslation();
  const highestNumber = Math.max(MIN_OFFERED_ENDING_COUNT, ...endings.map((ending) => ending + 1));
  const passNumbers = createRange(1, Math.min(highestNumber, MAX_REPEAT_COUNT));

  function toggleEnding(toggledNumber: number): void {
    const chosen = passNumbers.filter(
      (pass) => endings.includes(pass) !== (pass === toggledNumber),
    );
    onChange({ endings: chosen.length > 0 ? chosen : undefined });
  }

  return (
    <ControlRow>
      {passNumbers.map((passNumber) => (
        <Chip
          key={passNumber}
          label={`${passNumber}.`}
          aria-label={t("editor.measure.ending", { number: passNumber })}
          selected={endings.includes(passNumber)}
          onPress={() => toggleEnding(passNumber)}
        />
      ))}
    </ControlRow>
  );
}

export function MeasureSettings(): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const measureIndex = useAppSelector((state) => state.editor.cursor.measureIndex);
  const bars = useAppSelector((state) => selectOpenScore(state).bars);

  function changeBar(fields: Partial<Bar>): void {
    void runCommand(({ score }) => ({ score: updateBar(score, measureIndex, fields) }));
  }

  return (
    <>
      <RowGroup>
        <StepperRow
          label={t("editor.measure.number")}
          value={measureIndex}
          valueText={String(measureIndex + 1)}
          minimum={0}
          maximum={bars.length - 1}
          onChange={(index) =>
            void runCommand((session) => moveByMeasures(session, index - measureIndex))
          }
        />
      </RowGroup>
      <RepeatRows bar={bars[measureIndex]} onChange={changeBar} />
      <SectionHeading title={t("editor.measure.endings")} />
      <EndingChips bar={bars[measureIndex]} onChange={changeBar} />
      <SectionHeading title={t("editor.measure.fromHere")} />
      <SignatureSettings key={`${measureIndex}/${bars.length}`} measureIndex={measureIndex} />
      <CapsuleButton
        label={t("editor.actions.insertMeasureBefore")}
        icon={Plus}
        onPress={() => void runCommand((session) => insertMeasure(session, "before"))}
      />
    </>
  );
}
