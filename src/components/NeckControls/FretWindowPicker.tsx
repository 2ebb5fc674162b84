import { type ReactElement, useState } from "react";
import { shallowEqual } from "react-redux";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { PickerPill } from "@/components/ui/PickerPill";
import { useTranslation } from "@/hooks/useTranslation";
import { type FretWindow, WHOLE_NECK } from "@/lib/theory/positions";
import { FRET_WINDOWS } from "@/lib/trainer/neckView";

interface FretWindowPickerProps {
  fretWindow: FretWindow;
  onChange: (fretWindow: FretWindow) => void;
}

export function FretWindowPicker({ fretWindow, onChange }: FretWindowPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = FRET_WINDOWS.map((option, index) => ({
    value: index,
    label:
      option === WHOLE_NECK ? t("fretboard.wholeNeck") : t("fretboard.fretWindow", { ...option }),
  }));
  return (
    <>
      <PickerPill
        caption={t("fretboard.frets")}
        value={t("fretboard.fretRange", { ...fretWindow })}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t("fretboard.position")}
        options={options}
        value={FRET_WINDOWS.findIndex((option) => shallowEqual(option, fretWindow))}
        onChange={(index) => onChange(FRET_WINDOWS[index])}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
