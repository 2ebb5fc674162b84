import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { VoicingRow } from "@/components/KeyChordControls/VoicingRow";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { SearchField } from "@/components/ui/SearchField";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useTranslation } from "@/hooks/useTranslation";
import { getChordName, parseChordName } from "@/lib/chords/chordName";
import { convertChordToNoteSet } from "@/lib/theory/chords";
import { listScalesForChord } from "@/lib/theory/scaleMatching";
import { ChordLink } from "./ChordLink";
import { ScaleResults } from "./ScaleResults";

const MAX_QUERY_LENGTH = 40;

interface ChordSearchProps {
  query: string;
  onChange: (query: string) => void;
}

export function ChordSearch({ query, onChange }: ChordSearchProps): ReactElement {
  const { t } = useTranslation();
  const chord = parseChordName(query);

  const input = (
    <>
      <SearchField
        label={t("theory.scaleSearch.chordField")}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
      />
      {chord && (
        <Card>
          <VoicingRow chordName={getChordName(chord)} />
          <ChordLink chord={chord} />
        </Card>
      )}
    </>
  );
  const results = chord ? (
    <ScaleResults scales={listScalesForChord(convertChordToNoteSet(chord))} />
  ) : (
    <EmptyState
      icon={Search}
      title={t("theory.scaleSearch.noChordTitle")}
      message={t("theory.scaleSearch.noChord")}
    />
  );
  return <TwoColumns first={input} second={results} />;
}
