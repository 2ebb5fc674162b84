import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Card } from "@/components/ui/Card";
import { Grid } from "@/components/ui/Grid";
import { StepperRow } from "@/components/ui/StepperRow";
import { useTranslation } from "@/hooks/useTranslation";
import { type LoopRange, MIN_LOOP_SEC, setLoopEnd, setLoopStart } from "@/lib/audio/loopRange";
import { formatClockTime } from "@/lib/common/formatClockTime";
import { SPACING } from "@/themes";

const STEP_SEC = 0.1;

interface LoopControlsProps {
  loop: LoopRange | null;
  durationSec: number;
  getPositionSec: () => number;
  onChange: (loop: LoopRange | null) => void;
}

export function LoopControls({
  loop,
  durationSec,
  getPositionSec,
  onChange,
}: LoopControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="cardTitle">{t("stems.player.loopHeading")}</AppText>
      <Grid columnCount={2} gap={SPACING.controlGap}>
        <CapsuleButton
          label={t("stems.player.setStart")}
          onPress={() => onChange(setLoopStart(loop, getPositionSec(), durationSec))}
        />
        <CapsuleButton
          label={t("stems.player.setEnd")}
          onPress={() => onChange(setLoopEnd(loop, getPositionSec(), durationSec))}
        />
      </Grid>
      {loop ? (
        <View>
          <StepperRow
            label={t("stems.player.loopStart")}
            value={loop.startSec}
            valueText={formatClockTime(loop.startSec, 1)}
            step={STEP_SEC}
            minimum={0}
            maximum={loop.endSec - MIN_LOOP_SEC}
            onChange={(startSec) => onChange({ ...loop, startSec })}
          />
          <StepperRow
            label={t("stems.player.loopEnd")}
            value={loop.endSec}
            valueText={formatClockTime(loop.endSec, 1)}
            step={STEP_SEC}
            minimum={loop.startSec + MIN_LOOP_SEC}
            maximum={durationSec}
            onChange={(endSec) => onChange({ ...loop, endSec })}
          />
          <CapsuleButton label={t("stems.player.clearLoop")} onPress={() => onChange(null)} />
        </View>
      ) : (
        <AppText variant="description" color="textSecondary">
          {t("stems.player.loopHint")}
        </AppText>
      )}
    </Card>
  );
}
