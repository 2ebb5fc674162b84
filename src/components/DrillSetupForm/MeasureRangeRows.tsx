import type { ReactElement } from "react";
import { RowGroup } from "@/components/ui/RowGroup";
import { StepperRow } from "@/components/ui/StepperRow";
import { useTranslation } from "@/hooks/useTranslation";
import type { MeasureRange } from "@/lib/score/ranges";

interface MeasureRangeRowsProps {
  range: MeasureRange;
  measureCount: number;
  onChange: (range: MeasureRange) => void;
}

/** Steppers for the ends of a range. Moving one end past the other moves both. */
export function MeasureRangeRows({
  range,
  measureCount,
  onChange,
}: MeasureRangeRowsProps): ReactElement {
  const { t } = useTranslation();
  const firstNumber = Math.min(range.firstMeasureIndex + 1, measureCount);
  const lastNumber = Math.min(range.lastMeasureIndex + 1, measureCount);

  function changeRange(first: number, last: number): void {
    onChange({ firstMeasureIndex: first - 1, lastMeasureIndex: last - 1 });
  }

  return (
    <RowGroup>
      <StepperRow
        label={t("drills.setup.firstMeasure")}
        value={firstNumber}
        minimum={1}
        maximum={measureCount}
        onChange={(number) => changeRange(number, Math.max(number, lastNumber))}
      />
      <StepperRow
        label={t("drills.setup.lastMeasure")}
        value={lastNumber}
        minimum={1}
        maximum={measureCount}
        onChange={(number) => changeRange(Math.min(firstNumber, number), number)}
      />
    </RowGroup>
  );
}
