import type { ReactElement } from "react";
import { View } from "react-native";
import { RowGroup } from "@/components/ui/RowGroup";
import { Slider } from "@/components/ui/Slider";
import { StepperRow } from "@/components/ui/StepperRow";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useTranslation } from "@/hooks/useTranslation";
import { enableTrainer, MAX_SPEED_PERCENT, MIN_SPEED_PERCENT } from "@/lib/editor/playbackSettings";
import { updateEditorPreferences } from "@/store/editor/preferencesSlice";
import { selectOpenScore } from "@/store/editor/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { EditorPlayback } from "../useEditorPlayback";

const SPEED_RANGE = { minimum: MIN_SPEED_PERCENT, maximum: MAX_SPEED_PERCENT, step: 5 };
const MAX_TRAINER_STEP_PERCENT = 25;

interface SectionProps {
  playback: EditorPlayback;
  measureCount: number;
}

function LoopRows({ playback, measureCount }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { loop } = playback.settings;
  const firstNumber = (loop?.firstMeasureIndex ?? 0) + 1;
  const lastNumber = (loop?.lastMeasureIndex ?? 0) + 1;

  function setLoop(first: number, last: number): void {
    playback.updateSettings({ loop: { firstMeasureIndex: first - 1, lastMeasureIndex: last - 1 } });
  }

  return (
    <RowGroup>
      <SwitchRow
        label={t("editor.playback.loop")}
        description={t("editor.playback.loopDescription")}
        value={loop !== null}
        onChange={playback.toggleLoop}
      />
      {loop && (
        <StepperRow
          label={t("editor.playback.loopStart")}
          value={firstNumber}
          minimum={1}
          maximum={measureCount}
          onChange={(first) => setLoop(first, Math.max(first, lastNumber))}
        />
      )}
      {loop && (
        <StepperRow
          label={t("editor.playback.loopEnd")}
          value={lastNumber}
          minimum={1}
          maximum={measureCount}
          onChange={(last) => setLoop(Math.min(firstNumber, last), last)}
        />
      )}
    </RowGroup>
  );
}

function TrainerRows({ playback, measureCount }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { settings, updateSettings } = playback;
  const { trainer } = settings;
  return (
    <RowGroup>
      <SwitchRow
        label={t("editor.playback.trainer")}
        description={t("editor.playback.trainerDescription")}
        value={trainer !== null}
        onChange={(isOn) =>
          updateSettings(isOn ? enableTrainer(settings, measureCount) : { trainer: null })
        }
      />
      {trainer && (
        <StepperRow
          label={t("editor.playback.trainerStep")}
          value={trainer.stepPercent}
          valueText={t("common.percent", { value: trainer.stepPercent })}
          minimum={1}
          maximum={MAX_TRAINER_STEP_PERCENT}
          onChange={(stepPercent) => updateSettings({ trainer: { ...trainer, stepPercent } })}
        />
      )}
      {trainer && (
        <StepperRow
          label={t("editor.playback.trainerTarget")}
          value={trainer.targetPercent}
          valueText={t("common.percent", { value: trainer.targetPercent })}
          {...SPEED_RANGE}
          onChange={(targetPercent) => updateSettings({ trainer: { ...trainer, targetPercent } })}
        />
      )}
    </RowGroup>
  );
}

export function PlaybackControls({ playback }: { playback: EditorPlayback }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const measureCount = useAppSelector((state) => selectOpenScore(state).bars.length);
  const hasCountIn = useAppSelector((state) => state.editorPreferences.countIn);
  const speedProps = {
    ...SPEED_RANGE,
    label: t("editor.playback.speed"),
    value: playback.settings.speedPercent,
    onChange: (speedPercent: number) => playback.updateSettings({ speedPercent }),
  };

  return (
    <>
      <RowGroup>
        <View>
          <StepperRow
            {...speedProps}
            valueText={t("common.percent", { value: speedProps.value })}
          />
          <Slider {...speedProps} />
        </View>
        <SwitchRow
          label={t("editor.playback.countIn")}
          description={t("editor.playback.countInDescription")}
          value={hasCountIn}
          onChange={(countIn) => dispatch(updateEditorPreferences({ countIn }))}
        />
      </RowGroup>
      <LoopRows playback={playback} measureCount={measureCount} />
      <TrainerRows playback={playback} measureCount={measureCount} />
    </>
  );
}
