import type { ReactElement } from "react";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Notice } from "@/components/ui/Notice";
import { useTranslation } from "@/hooks/useTranslation";
import { STANDARD_TUNING } from "@/lib/instrument/tuning";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { updateSettings } from "@/store/settings/settingsSlice";
import { selectDefaultTuning } from "@/store/tunings/selectors";

/** Says that CAGED does not hold in the default tuning, and offers standard tuning. */
export function CagedTuningNotice(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tuning = useAppSelector(selectDefaultTuning);
  return (
    <Notice message={t("fretboard.caged.unsupported", { tuning: tuning.name })}>
      <CapsuleButton
        label={t("fretboard.caged.useStandard")}
        onPress={() => dispatch(updateSettings({ defaultTuningId: STANDARD_TUNING.id }))}
      />
    </Notice>
  );
}
