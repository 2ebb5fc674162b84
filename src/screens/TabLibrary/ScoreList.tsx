import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ControlRow } from "@/components/ui/ControlRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { RecyclerList } from "@/components/ui/RecyclerList";
import { SearchField } from "@/components/ui/SearchField";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useLayout } from "@/hooks/useLayout";
import { useTranslation } from "@/hooks/useTranslation";
import { searchEntries } from "@/lib/library/query";
import type { LibraryEntry } from "@/services/storage/scoreRepository";
import { useAppSelector } from "@/store/hooks";
import { SPACING } from "@/themes";
import { ScoreCard } from "./ScoreCard";
import { ScoreMenu, type ScoreMenuState } from "./ScoreMenu";

const CELL_PADDING = SPACING.cardGap / 2;

interface ScoreListProps {
  entries: LibraryEntry[];
  buttons: ReactNode;
  notice: ReactNode;
}

export function ScoreList({ entries, buttons, notice }: ScoreListProps): ReactElement {
  const { t } = useTranslation();
  const { hasTwoColumns } = useLayout();
  const bottomInset = useBottomInset();
  const sortOrder = useAppSelector((state) => state.editorPreferences.librarySortOrder);
  const [query, setQuery] = useState("");
  const [menu, setMenu] = useState<ScoreMenuState | null>(null);
  const matches = useMemo(() => searchEntries(entries, query), [entries, query]);
  const openMenu = useCallback((entry: LibraryEntry) => setMenu({ entry, page: "actions" }), []);

  return (
    <>
      <View style={styles.header}>
        {notice}
        <ControlRow style={styles.controls}>
          <View style={hasTwoColumns ? styles.inlineSearch : styles.fullWidthSearch}>
            <SearchField label={t("library.search")} value={query} onChangeText={setQuery} />
          </View>
          {hasTwoColumns && buttons}
        </ControlRow>
      </View>
      <RecyclerList
        // Recycled rows keep their old reading order, so a reordered list starts afresh, at its top.
        key={`${sortOrder}/${entries[0].id}`}
        data={matches}
        numColumns={hasTwoColumns ? 2 : 1}
        keyExtractor={(entry) => entry.id}
        // Rows that return above the first match as a query is erased must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: SPACING.page - CELL_PADDING,
          paddingBottom: hasTwoColumns ? bottomInset + SPACING.cardGap : 0,
        }}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <ScoreCard entry={item} onOpenMenu={openMenu} />
          </View>
        )}
        ListHeaderComponent={
          hasTwoColumns ? null : (
            <ControlRow style={[styles.controls, styles.cell]}>{buttons}</ControlRow>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t("library.noMatchTitle")}
            message={t("library.noMatchMessage")}
          />
        }
      />
      {menu && <ScoreMenu {...menu} onChangePage={(page) => setMenu({ ...menu, page })} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.controlGap, paddingHorizontal: SPACING.page, paddingVertical: 4 },
  controls: { justifyContent: "flex-start" },
  inlineSearch: { flex: 1 },
  fullWidthSearch: { width: "100%" },
  cell: { padding: CELL_PADDING },
});
