import type { ReactElement } from "react";
import { RowGroup } from "@/components/ui/RowGroup";
import { Slider } from "@/components/ui/Slider";
import { StepperRow } from "@/components/ui/StepperRow";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useMetronome } from "@/hooks/useMetronome";
import { useTranslation } from "@/hooks/useTranslation";
import { MAX_BPM, MAX_RAMP_STEP_BPM, MIN_BPM } from "@/lib/metronome/setup";
import { useAppSelector } from "@/store/hooks";
import { BarCountRow } from "./BarCountRow";
import { SheetRow } from "./SheetRow";

export function RampRow(): ReactElement {
  const { t } = useTranslation();
  const { changeSetup } = useMetronome();
  const { bpm, ramp } = useAppSelector((state) => state.metronome.setup);
  const changeRamp = (changes: Partial<typeof ramp>): void =>
    changeSetup({ ramp: { ...ramp, ...changes } });

  const title = t("metronome.ramp.title");
  const summary = t("metronome.ramp.summary", { from: bpm, to: ramp.targetBpm });
  const targetProps = {
    label: t("metronome.ramp.target"),
    value: ramp.targetBpm,
    minimum: MIN_BPM,
    maximum: MAX_BPM,
    step: 1,
    onChange: (targetBpm: number) => changeRamp({ targetBpm }),
  };

  return (
    <SheetRow title={title} summary={ramp.isEnabled ? summary : t("metronome.off")}>
      <RowGroup>
        <SwitchRow
          label={title}
          description={t("metronome.ramp.description")}
          value={ramp.isEnabled}
          onChange={(isEnabled) => changeRamp({ isEnabled })}
        />
        <>
          <StepperRow
            {...targetProps}
            valueText={t("metronome.tempo.value", { bpm: ramp.targetBpm })}
          />
          <Slider {...targetProps} />
        </>
        <StepperRow
          label={t("metronome.ramp.step")}
          value={ramp.stepBpm}
          valueText={t("metronome.tempo.value", { bpm: ramp.stepBpm })}
          minimum={1}
          maximum={MAX_RAMP_STEP_BPM}
          onChange={(stepBpm) => changeRamp({ stepBpm })}
        />
        <BarCountRow
          label={t("metronome.ramp.interval")}
          value={ramp.barCount}
          onChange={(barCount) => changeRamp({ barCount })}
        />
      </RowGroup>
    </SheetRow>
  );
}
