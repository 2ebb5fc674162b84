import type { ReactElement } from "react";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { findTuning, formatTuningNotes, type Tuning } from "@/lib/instrument/tuning";
import { useAppSelector } from "@/store/hooks";
import { selectTunings } from "@/store/tunings/selectors";

interface TuningSheetProps {
  visible: boolean;
  title: string;
  selectedTuningId: string | null;
  onSelect: (tuning: Tuning) => void;
  onClose: () => void;
}

/** The one picker for built-in and custom tunings. */
export function TuningSheet({
  selectedTuningId,
  onSelect,
  ...sheetProps
}: TuningSheetProps): ReactElement {
  const tunings = useAppSelector(selectTunings);
  const options = tunings.map((tuning) => ({
    value: tuning.id,
    label: tuning.name,
    description: formatTuningNotes(tuning),
  }));
  return (
    <OptionSheet
      {...sheetProps}
      options={options}
      value={selectedTuningId}
      onChange={(tuningId) => onSelect(findTuning(tunings, tuningId))}
    />
  );
}
