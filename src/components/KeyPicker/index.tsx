import { type ReactElement, useState } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { PickerPill } from "@/components/ui/PickerPill";
import { useTranslation } from "@/hooks/useTranslation";
import { formatNoteName } from "@/lib/instrument/pitch";
import type { KeyMode } from "@/lib/theory/spelling";
import { TonicChips } from "./TonicChips";

interface KeyPickerProps {
  /** A stored note name, such as "Bb". */
  tonic: string;
  /** Decides how the choices are spelled: D♭ for major and C♯ for minor. */
  mode: KeyMode;
  onChange: (tonic: string) => void;
}

/** A pill that shows the key's tonic and opens a sheet of all twelve. */
export function KeyPicker({ tonic, mode, onChange }: KeyPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function chooseTonic(chosenTonic: string): void {
    setIsOpen(false);
    onChange(chosenTonic);
  }

  return (
    <>
      <PickerPill
        caption={t("theory.key")}
        value={formatNoteName(tonic)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={t("theory.key")}
        size="content"
        onClose={() => setIsOpen(false)}
      >
        <TonicChips tonic={tonic} mode={mode} onChange={chooseTonic} />
      </BottomSheet>
    </>
  );
}
