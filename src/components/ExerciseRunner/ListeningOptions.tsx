import type { ReactElement } from "react";
import { CalibrationRow } from "@/components/CalibrationRow";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useTranslation } from "@/hooks/useTranslation";
import type { Exercise } from "@/lib/drills/exercise";
import { hasBacking } from "@/lib/drills/sequences";

interface ListeningOptionsProps {
  exercise: Exercise;
  passPercent: number | undefined;
  wearsHeadphones: boolean;
  onChangeHeadphones: (wearsHeadphones: boolean) => void;
}

export function ListeningOptions(props: ListeningOptionsProps): ReactElement | null {
  const { exercise, passPercent, wearsHeadphones, onChangeHeadphones } = props;
  const { t } = useTranslation();
  if (passPercent === undefined && exercise.kind !== "timed") return null;

  function formatPassMark(percent: number): string {
    if (exercise.kind !== "changes") return t("common.percent", { value: percent });
    const count = Math.ceil((exercise.targetChangeCount * percent) / 100);
    return t("drills.changeCount", { count });
  }

  return (
    <RowGroup>
      {passPercent !== undefined && (
        <ListRow label={t("drills.run.passMark")} value={formatPassMark(passPercent)} />
      )}
      {hasBacking(exercise) && (
        <SwitchRow
          label={t("drills.run.headphones")}
          description={t("drills.run.headphonesHint")}
          value={wearsHeadphones}
          onChange={onChangeHeadphones}
        />
      )}
      {exercise.kind === "timed" && <CalibrationRow />}
    </RowGroup>
  );
}
