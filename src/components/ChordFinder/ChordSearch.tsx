import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { memo, type ReactElement, useState } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Chip } from "@/components/ui/Chip";
import { Notice } from "@/components/ui/Notice";
import { SearchField } from "@/components/ui/SearchField";
import { useTranslation } from "@/hooks/useTranslation";
import { formatChordName, MAX_CHORD_NAME_LENGTH } from "@/lib/chords/chordName";
import type { Chord } from "@/lib/chords/types";
import { SPACING } from "@/themes";
import { BrowseSheet } from "./BrowseSheet";
import type { ChordFinderState } from "./useChordFinder";

/** The search field with its suggestions, and the button that chooses a chord without typing. */
export const ChordSearch = memo(function ChordSearch({
  finder,
}: {
  finder: ChordFinderState;
}): ReactElement {
  const { query, matches, chord, changeQuery, selectChord } = finder;
  const { t } = useTranslation();
  const [isBrowsing, setIsBrowsing] = useState(false);

  function selectSuggestion(suggestion: Chord): void {
    Keyboard.dismiss();
    selectChord(suggestion);
  }

  return (
    <View style={styles.container}>
      <View style={styles.searchRow}>
        <View style={styles.field}>
          <SearchField
            label={t("chords.search.label")}
            placeholder={t("chords.search.placeholder")}
            value={query}
            maxLength={MAX_CHORD_NAME_LENGTH}
            spellCheck={false}
            onChangeText={changeQuery}
            onSubmitEditing={() => matches.length > 0 && selectSuggestion(matches[0])}
          />
        </View>
        <CapsuleButton
          icon={LayoutGrid}
          label={t("chords.browse.open")}
          onPress={() => setIsBrowsing(true)}
        />
      </View>
      {matches.length > 0 && (
        <ScrollView
          horizontal
          role="group"
          aria-label={t("chords.search.suggestions")}
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={styles.suggestions}
          contentContainerStyle={styles.suggestionContent}
        >
          {matches.map((match, index) => (
            <Chip
              key={formatChordName(match)}
              label={formatChordName(match)}
              selected={index === 0}
              onPress={() => selectSuggestion(match)}
            />
          ))}
        </ScrollView>
      )}
      {matches.length === 0 && query.trim() !== "" && (
        <Notice message={t("chords.search.noMatch")} />
      )}
      <BrowseSheet
        visible={isBrowsing}
        chord={chord}
        onChange={selectChord}
        onClose={() => setIsBrowsing(false)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: SPACING.controlGap },
  searchRow: { flexDirection: "row", alignItems: "center", gap: SPACING.controlGap },
  field: { flex: 1 },
  suggestions: { flexGrow: 0, marginHorizontal: -SPACING.page },
  suggestionContent: { gap: SPACING.controlGap, paddingHorizontal: SPACING.page },
});
