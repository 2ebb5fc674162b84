import type { ReactElement } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { useSetting } from "@/hooks/useSetting";
import { useTranslation } from "@/hooks/useTranslation";
import { formatChordName, formatQualitySymbol } from "@/lib/chords/chordName";
import { CHORD_QUALITIES, QUALITY_GROUPS } from "@/lib/chords/qualities";
import { spellChord } from "@/lib/chords/spelling";
import { getBassPitchClass } from "@/lib/chords/tones";
import type { Chord } from "@/lib/chords/types";
import {
  formatNoteName,
  getNotePitchClass,
  getPitchClass,
  PITCH_CLASSES,
} from "@/lib/instrument/pitch";
import { ChipGroup } from "./ChipGroup";

interface ChordChipsProps {
  chord: Chord;
  onChange: (chord: Chord) => void;
}

function ChordChips({ chord, onChange }: ChordChipsProps): ReactElement {
  const { t } = useTranslation();
  const accidentalStyle = useSetting("accidentalStyle");
  const { quality } = chord;
  const root = getNotePitchClass(chord.root);
  const bass = getBassPitchClass(chord);

  const chordsByRoot = PITCH_CLASSES.map((pitchClass) =>
    spellChord({ root: pitchClass, quality, bass: pitchClass }, accidentalStyle),
  );
  const chordsByBass = PITCH_CLASSES.map((pitchClass) =>
    spellChord({ root, quality, bass: pitchClass }, accidentalStyle),
  );
  const bassOptions = PITCH_CLASSES.map((offset) => {
    const pitchClass = getPitchClass(root + offset);
    const bassName = chordsByBass[pitchClass].bass;
    return {
      value: pitchClass,
      label: bassName ? `/${formatNoteName(bassName)}` : t("chords.none"),
    };
  });

  return (
    <>
      <ChipGroup
        title={t("chords.browse.root")}
        options={PITCH_CLASSES.map((value) => ({
          value,
          label: formatNoteName(chordsByRoot[value].root),
        }))}
        value={root}
        onChange={(pitchClass) => onChange(chordsByRoot[pitchClass])}
      />
      {QUALITY_GROUPS.map((group) => (
        <ChipGroup
          key={group}
          title={t(`chords.browse.groups.${group}`)}
          options={CHORD_QUALITIES.filter((option) => option.group === group).map((option) => ({
            value: option.id,
            label: formatQualitySymbol(option.id) || option.name,
          }))}
          value={quality}
          onChange={(qualityId) =>
            onChange(spellChord({ root, quality: qualityId, bass }, accidentalStyle))
          }
        />
      ))}
      <ChipGroup
        title={t("chords.browse.bass")}
        options={bassOptions}
        value={bass}
        onChange={(pitchClass) => onChange(chordsByBass[pitchClass])}
      />
    </>
  );
}

interface BrowseSheetProps extends ChordChipsProps {
  visible: boolean;
  onClose: () => void;
}

/** Root, quality and bass chips that change the chord while the neck stays in view. */
export function BrowseSheet({ visible, onClose, ...chipProps }: BrowseSheetProps): ReactElement {
  return (
    <BottomSheet
      visible={visible}
      title={formatChordName(chipProps.chord)}
      onClose={onClose}
      onConfirm={onClose}
    >
      <ChordChips {...chipProps} />
    </BottomSheet>
  );
}
