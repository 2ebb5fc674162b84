import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { OptionRow } from "@/components/ui/OptionRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StepperRow } from "@/components/ui/StepperRow";
import { useTranslation } from "@/hooks/useTranslation";
import { createRange } from "@/lib/common/math";
import type { Adjustments } from "@/lib/transcription/notateChords";

/** The option that stands for a `preferredFret` of null. */
const AUTOMATIC_FRET = 0;
const MAX_PREFERRED_FRET = 17;
const MAX_BEAT_SHIFT = 3.5;
/** Half a beat also corrects a pulse that was heard on the offbeats. */
const BEAT_SHIFT_STEP = 0.5;

interface AdjustmentRowsProps {
  /** The tempo with `adjustments` applied. */
  tempo: number;
  adjustments: Adjustments;
  onChange: (adjustments: Adjustments) => void;
}

export function AdjustmentRows({
  tempo,
  adjustments,
  onChange,
}: AdjustmentRowsProps): ReactElement {
  const { t } = useTranslation();

  function formatPosition(fret: number): string {
    return fret === AUTOMATIC_FRET
      ? t("transcribe.review.automaticPosition")
      : t("transcribe.review.aroundFret", { fret });
  }

  return (
    <RowGroup>
      <ListRow
        label={t("transcribe.review.tempo")}
        description={t("transcribe.review.tempoValue", { tempo })}
      >
        <SegmentedControl
          label={t("transcribe.review.tempo")}
          options={[
            { value: 0.5, label: t("transcribe.review.halfTempo") },
            { value: 1, label: t("transcribe.review.heardTempo") },
            { value: 2, label: t("transcribe.review.doubleTempo") },
          ]}
          value={adjustments.tempoScale}
          onChange={(tempoScale) => onChange({ ...adjustments, tempoScale })}
        />
      </ListRow>
      <OptionRow
        label={t("transcribe.review.position")}
        options={createRange(AUTOMATIC_FRET, MAX_PREFERRED_FRET).map((fret) => ({
          value: fret,
          label: formatPosition(fret),
        }))}
        value={adjustments.preferredFret ?? AUTOMATIC_FRET}
        onChange={(fret) =>
          onChange({ ...adjustments, preferredFret: fret === AUTOMATIC_FRET ? null : fret })
        }
      />
      <StepperRow
        label={t("transcribe.review.beatShift")}
        description={t("transcribe.review.beatShiftDescription")}
        value={adjustments.beatShift}
        minimum={-MAX_BEAT_SHIFT}
        maximum={MAX_BEAT_SHIFT}
        step={BEAT_SHIFT_STEP}
        onChange={(beatShift) => onChange({ ...adjustments, beatShift })}
      />
    </RowGroup>
  );
}
