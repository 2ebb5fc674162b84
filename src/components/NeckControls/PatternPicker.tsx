import { type ReactElement, useState } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { ControlRow } from "@/components/ui/ControlRow";
import { OptionList } from "@/components/ui/OptionList";
import { PickerPill } from "@/components/ui/PickerPill";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useNeckView } from "@/hooks/useNeckView";
import { useTranslation } from "@/hooks/useTranslation";
import { findPattern, type PatternCategory, PATTERNS_BY_CATEGORY } from "@/lib/theory/patterns";
import { formatFormula } from "@/lib/theory/spelling";

const CATEGORIES: readonly PatternCategory[] = ["scales", "modes", "arpeggios"];

/** Chooses the scale or arpeggio of the neck and of its drills. */
export function PatternPicker(): ReactElement {
  const { t } = useTranslation();
  const { view, updateView } = useNeckView();
  const [isOpen, setIsOpen] = useState(false);
  const [category, setCategory] = useState(CATEGORIES[0]);
  const pattern = findPattern(view.patternId);

  function openSheet(): void {
    setCategory(
      CATEGORIES.find((name) => PATTERNS_BY_CATEGORY[name].includes(pattern)) ?? category,
    );
    setIsOpen(true);
  }

  function choosePattern(patternId: string): void {
    setIsOpen(false);
    updateView({ patternId });
  }

  return (
    <>
      <PickerPill caption={t("fretboard.pattern")} value={pattern.name} onPress={openSheet} />
      <BottomSheet
        visible={isOpen}
        title={t("fretboard.patternTitle")}
        onClose={() => setIsOpen(false)}
      >
        <ControlRow>
          <SegmentedControl
            label={t("theory.category")}
            options={CATEGORIES.map((value) => ({ value, label: t(`theory.categories.${value}`) }))}
            value={category}
            onChange={setCategory}
            segmentWidth={96}
          />
        </ControlRow>
        <OptionList
          options={PATTERNS_BY_CATEGORY[category].map(({ id, name, intervals }) => ({
            value: id,
            label: name,
            description: formatFormula(intervals),
          }))}
          value={pattern.id}
          onChange={choosePattern}
        />
      </BottomSheet>
    </>
  );
}
