import { type ReactElement, useState } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Chip } from "@/components/ui/Chip";
import { ControlRow } from "@/components/ui/ControlRow";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { SearchField } from "@/components/ui/SearchField";
import { StepperRow } from "@/components/ui/StepperRow";
import { useTranslation } from "@/hooks/useTranslation";
import { getChordName, MAX_CHORD_NAME_LENGTH } from "@/lib/chords/chordName";
import { searchChords } from "@/lib/chords/search";
import { formatStoredChordName } from "@/lib/drills/builders";
import { COMMON_CHORD_NAMES } from "@/lib/drills/patterns";
import { MAX_CHORD_COUNT } from "@/lib/drills/setup";

interface ChordRowProps {
  label: string;
  chordName: string;
  allowsSearch: boolean;
  onChange: (chordName: string) => void;
}

function ChordRow({ label, chordName, allowsSearch, onChange }: ChordRowProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState("");
  const chordNames = query.trim() ? searchChords(query).map(getChordName) : COMMON_CHORD_NAMES;

  function chooseChord(chosenName: string): void {
    setIsOpen(false);
    onChange(chosenName);
  }

  return (
    <>
      <ListRow
        label={label}
        value={formatStoredChordName(chordName)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={label}
        size={allowsSearch ? "full" : "content"}
        onClose={() => setIsOpen(false)}
      >
        {allowsSearch && (
          <SearchField
            label={t("drills.setup.searchChords")}
            placeholder={t("drills.setup.searchChords")}
            value={query}
            maxLength={MAX_CHORD_NAME_LENGTH}
            spellCheck={false}
            onChangeText={setQuery}
          />
        )}
        {chordNames.length === 0 && <Notice message={t("drills.setup.noChords")} />}
        <ControlRow>
          {chordNames.map((name) => (
            <Chip
              key={name}
              label={formatStoredChordName(name)}
              selected={name === chordName}
              onPress={() => chooseChord(name)}
            />
          ))}
        </ControlRow>
      </BottomSheet>
    </>
  );
}

interface ChordFieldsProps {
  chordNames: readonly string[];
  minimumCount: number;
  isCustom: boolean;
  onChange: (chordNames: string[]) => void;
}

/** Edits a list of different chords. */
export function ChordFields({
  chordNames,
  minimumCount,
  isCustom,
  onChange,
}: ChordFieldsProps): ReactElement {
  const { t } = useTranslation();

  /** A chord that is already in the list swaps with the replaced one. */
  function replaceChord(index: number, chosenName: string): void {
    const nextNames = chordNames.map((name) => (name === chosenName ? chordNames[index] : name));
    nextNames[index] = chosenName;
    onChange(nextNames);
  }

  return (
    <RowGroup>
      {isCustom && (
        <StepperRow
          label={t("drills.setup.chordCount")}
          value={chordNames.length}
          minimum={minimumCount}
          maximum={MAX_CHORD_COUNT}
          onChange={(count) =>
            onChange([...new Set([...chordNames, ...COMMON_CHORD_NAMES])].slice(0, count))
          }
        />
      )}
      {chordNames.map((chordName, index) => (
        <ChordRow
          key={index}
          label={
            chordNames.length > 1
              ? t("drills.setup.numberedChord", { number: index + 1 })
              : t("drills.setup.chord")
          }
          chordName={chordName}
          allowsSearch={isCustom}
          onChange={(chosenName) => replaceChord(index, chosenName)}
        />
      ))}
    </RowGroup>
  );
}
