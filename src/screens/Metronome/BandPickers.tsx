import type { ReactElement } from "react";
import { BackingPickers } from "@/components/MetronomeControls/BackingPickers";
import { ControlRow } from "@/components/ui/ControlRow";
import { Notice } from "@/components/ui/Notice";
import { useTranslation } from "@/hooks/useTranslation";
import { useAppSelector } from "@/store/hooks";
import { selectIsMetronomeSilent, selectLockedGroove } from "@/store/metronome/selectors";
import { GroovePicker } from "./GroovePicker";

export function BandPickers(): ReactElement {
  const { t } = useTranslation();
  const lockedGroove = useAppSelector(selectLockedGroove);
  const isSilent = useAppSelector(selectIsMetronomeSilent);
  return (
    <>
      <ControlRow>
        <GroovePicker />
        <BackingPickers />
      </ControlRow>
      {lockedGroove && <Notice message={t("metronome.band.locked", { name: lockedGroove.name })} />}
      {isSilent && <Notice message={t("metronome.mix.clickOff")} />}
    </>
  );
}
