import type { ReactElement } from "react";
import { Chip } from "@/components/ui/Chip";
import { Grid } from "@/components/ui/Grid";
import { useSetting } from "@/hooks/useSetting";
import { formatNoteName, getNotePitchClass } from "@/lib/instrument/pitch";
import { type KeyMode, TONICS } from "@/lib/theory/spelling";
import { SPACING } from "@/themes";

interface TonicChipsProps {
  tonic: string | null;
  mode: KeyMode;
  onChange: (tonic: string) => void;
}

/** The twelve tonics, each spelled as its key usually is. */
export function TonicChips({ tonic, mode, onChange }: TonicChipsProps): ReactElement {
  const accidentalStyle = useSetting("accidentalStyle");
  const tonics = [...TONICS[mode]];
  // F♯ and G♭ major both have six accidentals, so the setting decides.
  if (mode === "major" && accidentalStyle === "flats") tonics[getNotePitchClass("Gb")] = "Gb";
  if (tonic) tonics[getNotePitchClass(tonic)] = tonic;

  return (
    <Grid columnCount={4} gap={SPACING.controlGap}>
      {tonics.map((option) => (
        <Chip
          key={option}
          label={formatNoteName(option)}
          selected={option === tonic}
          onPress={() => onChange(option)}
        />
      ))}
    </Grid>
  );
}
