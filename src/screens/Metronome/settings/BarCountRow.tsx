import type { ReactElement } from "react";
import { StepperRow } from "@/components/ui/StepperRow";
import { useTranslation } from "@/hooks/useTranslation";
import { MAX_CYCLE_BAR_COUNT } from "@/lib/metronome/setup";

interface BarCountRowProps {
  label: string;
  value: number;
  minimum?: number;
  maximum?: number;
  onChange: (barCount: number) => void;
}

export function BarCountRow(props: BarCountRowProps): ReactElement {
  const { t } = useTranslation();
  const count = props.value;
  const valueText = count === 0 ? t("metronome.off") : t("metronome.barCount", { count });
  return <StepperRow minimum={1} maximum={MAX_CYCLE_BAR_COUNT} valueText={valueText} {...props} />;
}
