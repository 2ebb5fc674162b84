import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";
import { useAppSelector } from "@/store/hooks";

/** Shows the calibrated latency and opens the screen that measures it. */
export function CalibrationRow({ description }: { description?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const roundTripMs = useAppSelector((state) => state.latency.roundTripMs);
  return (
    <ListRow
      label={t("drills.calibration.title")}
      description={description}
      value={
        roundTripMs === null
          ? t("drills.calibration.notSet")
          : t("drills.milliseconds", { value: roundTripMs })
      }
      onPress={() => navigation.navigate("Calibration")}
    />
  );
}
