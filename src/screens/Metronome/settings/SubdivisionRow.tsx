import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Chip } from "@/components/ui/Chip";
import { Grid } from "@/components/ui/Grid";
import { RowGroup } from "@/components/ui/RowGroup";
import { SliderRow } from "@/components/ui/SliderRow";
import { useMetronome } from "@/hooks/useMetronome";
import { useTranslation } from "@/hooks/useTranslation";
import { MAX_SWING_PERCENT, STRAIGHT_SWING_PERCENT, SUBDIVISIONS } from "@/lib/metronome/setup";
import { canSwing } from "@/lib/metronome/swing";
import { useAppSelector } from "@/store/hooks";
import { selectArrangement } from "@/store/metronome/selectors";
import { SPACING } from "@/themes";
import { SheetRow } from "./SheetRow";

export function SubdivisionRow(): ReactElement {
  const { t } = useTranslation();
  const { changeSetup } = useMetronome();
  const arrangement = useAppSelector(selectArrangement);
  const { swingPercent } = arrangement;
  const isSwingAvailable = canSwing(arrangement);
  const isSwung = isSwingAvailable && swingPercent > STRAIGHT_SWING_PERCENT;
  const name = t(`metronome.subdivision.names.${arrangement.subdivision}`);
  const percentText = t("common.percent", { value: swingPercent });

  return (
    <SheetRow
      title={t("metronome.subdivision.title")}
      summary={isSwung ? t("metronome.subdivision.swung", { name, percent: swingPercent }) : name}
    >
      <Grid columnCount={3} gap={SPACING.controlGap}>
        {SUBDIVISIONS.map((subdivision) => (
          <Chip
            key={subdivision}
            label={t(`metronome.subdivision.names.${subdivision}`)}
            selected={subdivision === arrangement.subdivision}
            onPress={() => changeSetup({ subdivision })}
          />
        ))}
      </Grid>
      {isSwingAvailable && (
        <RowGroup>
          <SliderRow
            label={t("metronome.subdivision.swing")}
            value={swingPercent}
            valueText={isSwung ? percentText : t("metronome.subdivision.straight")}
            minimum={STRAIGHT_SWING_PERCENT}
            maximum={MAX_SWING_PERCENT}
            step={1}
            onChange={(percent) => changeSetup({ swingPercent: percent })}
          />
        </RowGroup>
      )}
      <AppText variant="description" color="textSecondary" centered>
        {t(`metronome.subdivision.${isSwingAvailable ? "swingHint" : "swingUnavailable"}`)}
      </AppText>
    </SheetRow>
  );
}
