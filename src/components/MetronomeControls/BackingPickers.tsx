import { type ReactElement, useState } from "react";
import { KeyPicker } from "@/components/KeyPicker";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { OptionList } from "@/components/ui/OptionList";
import { PickerPill } from "@/components/ui/PickerPill";
import { useMetronome } from "@/hooks/useMetronome";
import { useTranslation } from "@/hooks/useTranslation";
import { getProgressionChanges } from "@/lib/metronome/bandChanges";
import { resolveProgression, spellTonic } from "@/lib/theory/progressions";
import type { Progression } from "@/lib/theory/progressionSchema";
import { selectProgressions } from "@/store/fretboard/selectors";
import { useAppSelector } from "@/store/hooks";
import { selectArrangement, selectBackingProgression } from "@/store/metronome/selectors";

/** No progression has an empty id. */
const NO_PROGRESSION_ID = "";

interface ProgressionListProps {
  selectedId: string;
  tonic: string;
  onChange: (progression: Progression | undefined) => void;
}

function ProgressionList({ selectedId, tonic, onChange }: ProgressionListProps): ReactElement {
  const { t } = useTranslation();
  const progressions = useAppSelector(selectProgressions);
  const noneOption = {
    value: NO_PROGRESSION_ID,
    label: t("metronome.band.noChords"),
    description: t("metronome.band.noChordsDescription"),
  };
  const options = progressions.map((progression) => ({
    value: progression.id,
    label: progression.name,
    description: resolveProgression(progression, tonic)
      .map((chord) => chord.label)
      .join(" – "),
  }));
  return (
    <OptionList
      options={[noneOption, ...options]}
      value={selectedId}
      onChange={(progressionId) => onChange(progressions.find(({ id }) => id === progressionId))}
    />
  );
}

/** The pills that choose what bass and guitar play: the progression and its key. */
export function BackingPickers(): ReactElement {
  const { t } = useTranslation();
  const { changeSetup } = useMetronome();
  const arrangement = useAppSelector(selectArrangement);
  const progression = useAppSelector(selectBackingProgression);
  const [isOpen, setIsOpen] = useState(false);

  function chooseProgression(chosen: Progression | undefined): void {
    setIsOpen(false);
    changeSetup(chosen ? getProgressionChanges(arrangement, chosen) : { progressionId: null });
  }

  const title = t("metronome.band.chords");
  return (
    <>
      <PickerPill
        caption={title}
        value={progression?.name ?? t("metronome.band.noChords")}
        onPress={() => setIsOpen(true)}
      />
      {progression && (
        <KeyPicker
          tonic={spellTonic(arrangement.tonic, progression.mode)}
          mode={progression.mode}
          onChange={(tonic) => changeSetup({ tonic })}
        />
      )}
      <BottomSheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ProgressionList
          selectedId={progression?.id ?? NO_PROGRESSION_ID}
          tonic={arrangement.tonic}
          onChange={chooseProgression}
        />
      </BottomSheet>
    </>
  );
}
