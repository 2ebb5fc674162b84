import { createSelector } from "@reduxjs/toolkit";
import type { ReactElement } from "react";
import { shallowEqual } from "react-redux";
import { AppText } from "@/components/ui/AppText";
import { useTranslation } from "@/hooks/useTranslation";
import { computeDrillLevel, type DrillId } from "@/lib/trainer/drills";
import { useAppSelector } from "@/store/hooks";
import type { RootState } from "@/store/types";

const selectDrillLevel = createSelector(
  [
    (state: RootState) => state.trainerProgress.results,
    (_state: RootState, drillId: DrillId) => drillId,
  ],
  computeDrillLevel,
);

/** Subscribes to its own results, so that finishing a drill does not render the whole list. */
export function DrillLevel({ drillId }: { drillId: DrillId }): ReactElement | null {
  const { t } = useTranslation();
  const level = useAppSelector((state) => selectDrillLevel(state, drillId), shallowEqual);
  if (!level) return null;
  return (
    <AppText variant="mono">
      {t("fretboard.drillList.level", {
        percent: Math.round(level.accuracy * 100),
        avgMs: Math.round(level.avgMs),
      })}
    </AppText>
  );
}
