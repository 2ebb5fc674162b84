import type { ReactElement } from "react";
import { RowGroup } from "@/components/ui/RowGroup";
import { StepperRow } from "@/components/ui/StepperRow";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useTranslation } from "@/hooks/useTranslation";
import { MAX_CLICK_TEMPO, MIN_CLICK_TEMPO } from "@/lib/transcription/types";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { updateTranscriptionSetup } from "@/store/transcription/transcriptionSlice";

const TEMPO_STEP = 5;

export function ClickRows(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const setup = useAppSelector((state) => state.transcription.setup);

  return (
    <RowGroup>
      <SwitchRow
        label={t("transcribe.setup.click")}
        description={t("transcribe.setup.clickDescription")}
        value={setup.isClickEnabled}
        onChange={(isClickEnabled) => dispatch(updateTranscriptionSetup({ isClickEnabled }))}
      />
      {setup.isClickEnabled && (
        <StepperRow
          label={t("transcribe.setup.clickTempo")}
          value={setup.clickTempo}
          minimum={MIN_CLICK_TEMPO}
          maximum={MAX_CLICK_TEMPO}
          step={TEMPO_STEP}
          onChange={(clickTempo) => dispatch(updateTranscriptionSetup({ clickTempo }))}
        />
      )}
    </RowGroup>
  );
}
