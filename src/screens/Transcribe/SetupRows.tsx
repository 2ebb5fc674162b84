import { type ReactElement, useState } from "react";
import { TuningSheet } from "@/components/TuningSheet";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StepperRow } from "@/components/ui/StepperRow";
import { useTranslation } from "@/hooks/useTranslation";
import { MAX_CAPO_FRET } from "@/lib/instrument/geometry";
import { TIME_SIGNATURES } from "@/lib/transcription/types";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectTranscriptionTuning } from "@/store/transcription/selectors";
import { updateTranscriptionSetup } from "@/store/transcription/transcriptionSlice";

const TIME_SIGNATURE_OPTIONS = TIME_SIGNATURES.map((value) => ({ value, label: value }));

/** The tuning, capo and time signature, which can change both before and after recording. */
export function SetupRows(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tuning = useAppSelector(selectTranscriptionTuning);
  const setup = useAppSelector((state) => state.transcription.setup);
  const [isTuningSheetOpen, setIsTuningSheetOpen] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          label={t("transcribe.setup.tuning")}
          value={tuning.name}
          onPress={() => setIsTuningSheetOpen(true)}
        />
        <StepperRow
          label={t("transcribe.setup.capo")}
          value={setup.capo}
          valueText={setup.capo === 0 ? t("transcribe.setup.noCapo") : undefined}
          minimum={0}
          maximum={MAX_CAPO_FRET}
          onChange={(capo) => dispatch(updateTranscriptionSetup({ capo }))}
        />
        <ListRow label={t("transcribe.setup.timeSignature")}>
          <SegmentedControl
            label={t("transcribe.setup.timeSignature")}
            options={TIME_SIGNATURE_OPTIONS}
            value={setup.timeSig}
            onChange={(timeSig) => dispatch(updateTranscriptionSetup({ timeSig }))}
          />
        </ListRow>
      </RowGroup>
      <TuningSheet
        visible={isTuningSheetOpen}
        title={t("transcribe.setup.tuning")}
        selectedTuningId={tuning.id}
        onSelect={({ id }) => dispatch(updateTranscriptionSetup({ tuningId: id }))}
        onClose={() => setIsTuningSheetOpen(false)}
      />
    </>
  );
}
