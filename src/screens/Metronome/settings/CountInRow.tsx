import type { ReactElement } from "react";
import { useMetronome } from "@/hooks/useMetronome";
import { useTranslation } from "@/hooks/useTranslation";
import { MAX_COUNT_IN_BAR_COUNT } from "@/lib/metronome/setup";
import { useAppSelector } from "@/store/hooks";
import { BarCountRow } from "./BarCountRow";

export function CountInRow(): ReactElement {
  const { t } = useTranslation();
  const { changeSetup } = useMetronome();
  const barCount = useAppSelector((state) => state.metronome.setup.countInBarCount);
  return (
    <BarCountRow
      label={t("metronome.countIn")}
      value={barCount}
      minimum={0}
      maximum={MAX_COUNT_IN_BAR_COUNT}
      onChange={(countInBarCount) => changeSetup({ countInBarCount })}
    />
  );
}
