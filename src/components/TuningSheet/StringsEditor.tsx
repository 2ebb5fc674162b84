import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { PegRow } from "@/components/PegRow";
import { AppText } from "@/components/ui/AppText";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Chip } from "@/components/ui/Chip";
import { ControlRow } from "@/components/ui/ControlRow";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Stepper } from "@/components/ui/Stepper";
import { useSetting } from "@/hooks/useSetting";
import { useTranslation } from "@/hooks/useTranslation";
import {
  addLowestString,
  joinPitchName,
  splitPitchName,
  type TuningStringsError,
  validateTuningStrings,
} from "@/lib/instrument/customTuning";
import { formatPitchClass, PITCH_CLASSES } from "@/lib/instrument/pitch";
import { playHaptic } from "@/services/haptics";

interface StringsEditorProps {
  /** Pitch names, lowest string first. */
  strings: string[];
  /** Receives only valid strings; any other change is refused here with its reason. */
  onChange: (strings: string[]) => void;
}

export function StringsEditor({ strings, onChange }: StringsEditorProps): ReactElement {
  const { t } = useTranslation();
  const accidentalStyle = useSetting("accidentalStyle");
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [error, setError] = useState<TuningStringsError | null>(null);
  const selectedString = strings.length - selectedIndex;
  const { pitchClass, octave } = splitPitchName(strings[selectedIndex]);

  function changeStrings(nextStrings: string[], nextSelectedIndex: number): void {
    const nextError = validateTuningStrings(nextStrings);
    setError(nextError);
    if (nextError) {
      playHaptic("error");
    } else {
      setSelectedIndex(Math.min(nextSelectedIndex, nextStrings.length - 1));
      onChange(nextStrings);
    }
  }

  function changeNote(nextPitchClass: number, nextOctave: number): void {
    const nextName = joinPitchName(
      { pitchClass: nextPitchClass, octave: nextOctave },
      accidentalStyle,
    );
    const nextStrings = strings.map((name, index) => (index === selectedIndex ? nextName : name));
    changeStrings(nextStrings, selectedIndex);
  }

  function removeSelectedString(): void {
    const nextStrings = strings.filter((_, index) => index !== selectedIndex);
    changeStrings(nextStrings, selectedIndex);
  }

  const errorText = error && (
    <AppText role="alert" variant="description" color="dangerText" centered>
      {t(`tuner.errors.${error}`)}
    </AppText>
  );

  return (
    <>
      <SectionHeading title={t("tuner.strings")} />
      <PegRow
        strings={strings}
        selectedString={selectedString}
        onPress={(string) => setSelectedIndex(strings.length - string)}
      />
      <ControlRow>
        <CapsuleButton
          icon={Plus}
          label={t("tuner.editor.addString")}
          onPress={() => changeStrings(addLowestString(strings, accidentalStyle), 0)}
        />
        <CapsuleButton
          icon={Minus}
          label={t("tuner.editor.removeString")}
          onPress={removeSelectedString}
        />
      </ControlRow>
      {error !== "noteOutOfRange" && errorText}

      <SectionHeading title={t("tuner.editor.noteHeading", { string: selectedString })} />
      <ControlRow>
        {PITCH_CLASSES.map((option) => (
          <Chip
            key={option}
            label={formatPitchClass(option, accidentalStyle)}
            selected={option === pitchClass}
            onPress={() => changeNote(option, octave)}
          />
        ))}
      </ControlRow>
      <RowGroup>
        <ListRow label={t("tuner.editor.octave")}>
          {/* Unbounded, so that a step out of range is answered with its reason. */}
          <Stepper
            label={t("tuner.editor.octave")}
            value={octave}
            minimum={-Infinity}
            maximum={Infinity}
            onChange={(nextOctave) => changeNote(pitchClass, nextOctave)}
          />
        </ListRow>
      </RowGroup>
      {error === "noteOutOfRange" && errorText}
    </>
  );
}
