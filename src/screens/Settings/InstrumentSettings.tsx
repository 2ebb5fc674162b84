import { type ReactElement, useState } from "react";
import { TuningSheet } from "@/components/TuningSheet";
import { ListRow } from "@/components/ui/ListRow";
import { OptionRow } from "@/components/ui/OptionRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { StepperRow } from "@/components/ui/StepperRow";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useServices } from "@/hooks/useServices";
import { useSoundErrorHandler } from "@/hooks/useSoundErrorHandler";
import { useTranslation } from "@/hooks/useTranslation";
import { GUITAR_SOUNDS, type GuitarSound } from "@/lib/instrument/sounds";
import { createInstrument, STANDARD_TUNING } from "@/lib/instrument/tuning";
import { createPluckEvents } from "@/lib/playback/pluck";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { MAX_A4_HZ, MIN_A4_HZ, updateSettings } from "@/store/settings/settingsSlice";
import { selectDefaultTuning } from "@/store/tunings/selectors";

/** The open D, G and B strings: a G major triad. */
const PREVIEW_POSITIONS = [4, 3, 2].map((string) => ({ string, fret: 0 }));

export function InstrumentSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { transport } = useServices();
  const handleSoundError = useSoundErrorHandler();
  const settings = useAppSelector((state) => state.settings);
  const defaultTuning = useAppSelector(selectDefaultTuning);
  const [isTuningSheetOpen, setIsTuningSheetOpen] = useState(false);

  function chooseGuitarSound(guitarSound: GuitarSound): void {
    dispatch(updateSettings({ guitarSound }));
    const events = createPluckEvents(
      PREVIEW_POSITIONS,
      createInstrument(STANDARD_TUNING),
      guitarSound,
    );
    transport.playPreview(events).catch(handleSoundError);
  }

  return (
    <>
      <SectionHeading title={t("settings.instrumentHeading")} />
      <RowGroup>
        <ListRow
          label={t("settings.defaultTuning")}
          value={defaultTuning.name}
          onPress={() => setIsTuningSheetOpen(true)}
        />
        <OptionRow
          label={t("settings.guitarSound")}
          options={GUITAR_SOUNDS.map((sound) => ({
            value: sound,
            label: t(`settings.guitarSounds.${sound}`),
          }))}
          value={settings.guitarSound}
          onChange={chooseGuitarSound}
        />
        <StepperRow
          label={t("settings.referencePitch")}
          value={settings.a4Hz}
          valueText={t("settings.hertz", { value: settings.a4Hz })}
          minimum={MIN_A4_HZ}
          maximum={MAX_A4_HZ}
          onChange={(a4Hz) => dispatch(updateSettings({ a4Hz }))}
        />
        <SwitchRow
          label={t("settings.leftHanded")}
          description={t("settings.leftHandedDescription")}
          value={settings.leftHanded}
          onChange={(leftHanded) => dispatch(updateSettings({ leftHanded }))}
        />
      </RowGroup>
      <TuningSheet
        visible={isTuningSheetOpen}
        title={t("settings.defaultTuning")}
        selectedTuningId={defaultTuning.id}
        onSelect={(tuning) => dispatch(updateSettings({ defaultTuningId: tuning.id }))}
        onClose={() => setIsTuningSheetOpen(false)}
      />
    </>
  );
}
