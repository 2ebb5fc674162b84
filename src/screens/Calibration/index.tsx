import Headphones from "lucide-react-native/icons/headphones";
import Volume2 from "lucide-react-native/icons/volume-2";
import { type ReactElement, useRef, useState } from "react";
import { MicrophoneNotice } from "@/components/MicrophoneNotice";
import { AppText } from "@/components/ui/AppText";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { useFeedback } from "@/hooks/useFeedback";
import { useListeningRun } from "@/hooks/useListeningRun";
import { usePlaybackValue } from "@/hooks/usePlaybackValue";
import { useTranslation } from "@/hooks/useTranslation";
import {
  CALIBRATION_DURATION_SEC,
  createCalibrationSequence,
  createLatencyMeter,
  type LatencyMeter,
} from "@/lib/listening/calibration";
import { setRoundTripLatency } from "@/store/drills/latencySlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

function CalibrationProgress(): ReactElement {
  const { t } = useTranslation();
  const percent = usePlaybackValue(true, (timeSec) =>
    Math.floor((100 * timeSec) / CALIBRATION_DURATION_SEC),
  );
  return (
    <>
      <AppText variant="pageTitle" centered>
        {t("drills.calibration.measuring")}
      </AppText>
      <ProgressBar label={t("drills.run.progress")} fraction={(percent ?? 0) / 100} />
    </>
  );
}

function CurrentLatency(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const roundTripMs = useAppSelector((state) => state.latency.roundTripMs);
  return (
    <>
      <AppText variant="pageTitle" centered>
        {roundTripMs === null
          ? t("drills.calibration.notSet")
          : t("drills.milliseconds", { value: roundTripMs })}
      </AppText>
      {roundTripMs !== null && (
        <CapsuleButton
          label={t("drills.calibration.reset")}
          onPress={() => dispatch(setRoundTripLatency(null))}
        />
      )}
    </>
  );
}

export default function CalibrationScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const [hasFailed, setHasFailed] = useState(false);
  const meter = useRef<LatencyMeter | null>(null);

  const { isActive, microphoneFault, startRun, stopRun } = useListeningRun({
    onStart() {
      meter.current = null;
      setHasFailed(false);
    },
    onFrame(frame) {
      meter.current ??= createLatencyMeter(frame.sampleRate);
      meter.current.pushFrame(frame);
      if (frame.timeSec >= CALIBRATION_DURATION_SEC)
        finishCalibration(meter.current.getLatencyMs());
    },
  });

  function finishCalibration(latencyMs: number | null): void {
    stopRun();
    setHasFailed(latencyMs === null);
    if (latencyMs === null) return;
    dispatch(setRoundTripLatency(latencyMs));
    showToast({ message: t("drills.calibration.saved") });
  }

  const footer = (
    <CapsuleButton
      large
      variant="primary"
      label={t(isActive ? "common.cancel" : "drills.run.start")}
      onPress={isActive ? stopRun : () => startRun(createCalibrationSequence())}
    />
  );
  return (
    <Screen title={t("drills.calibration.title")} footer={footer}>
      {microphoneFault ? (
        <MicrophoneNotice {...microphoneFault} />
      ) : (
        <>
          <Card role="group" aria-label={t("drills.calibration.current")}>
            <AppText color="textSecondary" centered>
              {t("drills.calibration.current")}
            </AppText>
            {isActive ? <CalibrationProgress /> : <CurrentLatency />}
          </Card>
          {hasFailed && <Notice isError message={t("drills.calibration.failed")} />}
          <AppText color="textSecondary">{t("drills.calibration.intro")}</AppText>
          <RowGroup>
            <ListRow
              icon={Volume2}
              label={t("drills.calibration.speaker")}
              description={t("drills.calibration.speakerHint")}
            />
            <ListRow
              icon={Headphones}
              label={t("drills.calibration.headphones")}
              description={t("drills.calibration.headphonesHint")}
            />
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
