import type { ReactElement } from "react";
import { RowGroup } from "@/components/ui/RowGroup";
import { StepperRow } from "@/components/ui/StepperRow";
import { useTranslation } from "@/hooks/useTranslation";

const PERCENT_RANGE = { minimum: 50, maximum: 125, step: 5 };

interface SpeedControlProps {
  percent: number;
  onChange: (percent: number) => void;
}

export function SpeedControl({ percent, onChange }: SpeedControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <StepperRow
        label={t("stems.player.speed")}
        description={t("stems.player.speedDescription")}
        value={percent}
        valueText={t("common.percent", { value: percent })}
        onChange={onChange}
        {...PERCENT_RANGE}
      />
    </RowGroup>
  );
}
