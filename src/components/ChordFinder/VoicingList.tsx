import type { FlashListRef } from "@shopify/flash-list";
import { memo, type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Notice } from "@/components/ui/Notice";
import { RecyclerList } from "@/components/ui/RecyclerList";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useStableCallback } from "@/hooks/useStableCallback";
import { useTranslation } from "@/hooks/useTranslation";
import { DEFAULT_FILTERS } from "@/lib/chords/filters";
import type { ChordVoicing } from "@/lib/chords/types";
import { getBassNoteName } from "@/lib/chords/voicingNotes";
import type { Instrument } from "@/lib/instrument/geometry";
import { formatNoteName } from "@/lib/instrument/pitch";
import { SPACING } from "@/themes";
import type { VoicingArrangement } from "./types";
import type { ChordFinderState } from "./useChordFinder";
import { CARD_MARGIN, VoicingCard } from "./VoicingCard";

const CAROUSEL_CARD_WIDTH = 134;
const MIN_GRID_CARD_WIDTH = 140;
const EDGE_PADDING = SPACING.page - CARD_MARGIN;

interface VoicingListProps {
  finder: ChordFinderState;
  arrangement: VoicingArrangement;
}

function EmptyListNotice({ finder }: { finder: ChordFinderState }): ReactElement {
  const { t } = useTranslation();
  if (finder.unfilteredVoicingCount === 0)
    return <Notice message={t("chords.voicings.unplayable")} />;
  return (
    <Notice message={t("chords.voicings.allFiltered")}>
      <CapsuleButton
        label={t("chords.filters.clear")}
        onPress={() => finder.setFilters(DEFAULT_FILTERS)}
      />
    </Notice>
  );
}

interface VoicingItemProps {
  voicing: ChordVoicing;
  instrument: Instrument;
  index: number;
  voicingCount: number;
  width: number;
  selected: boolean;
  onSelect: (voicing: ChordVoicing) => void;
}

const VoicingItem = memo(function VoicingItem(props: VoicingItemProps): ReactElement {
  const { voicing, instrument, index, voicingCount, width, selected, onSelect } = props;
  const { t } = useTranslation();
  const position = t("chords.voicings.position", { number: index + 1, total: voicingCount });
  const bass = getBassNoteName(voicing, instrument);
  const caption =
    bass === (voicing.bass ?? voicing.root)
      ? position
      : t("chords.voicings.inverted", { position, bass: formatNoteName(bass) });
  return (
    <VoicingCard
      voicing={voicing}
      instrument={instrument}
      width={width}
      name={t("chords.voicings.name", { caption })}
      caption={caption}
      selected={selected}
      onPress={() => onSelect(voicing)}
    />
  );
});

/** The diagrams of the chord's voicings, as a carousel or a grid that follows the selection. */
export const VoicingList = memo(function VoicingList({
  finder,
  arrangement,
}: VoicingListProps): ReactElement {
  const { voicings, selectedVoicing, instrument } = finder;
  const selectVoicing = useStableCallback(finder.selectVoicing);
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<ChordVoicing>>(null);

  const isGrid = arrangement.kind === "grid";
  const gridWidth = isGrid ? arrangement.width - 2 * EDGE_PADDING : 0;
  const columnCount = Math.max(1, Math.floor(gridWidth / MIN_GRID_CARD_WIDTH));
  const cardWidth = isGrid ? gridWidth / columnCount : CAROUSEL_CARD_WIDTH;

  useEffect(() => {
    const index = voicings.findIndex((voicing) => voicing === selectedVoicing);
    if (index > 0)
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced });
    else listRef.current?.scrollToTop({ animated: false });
  }, [voicings, selectedVoicing, isMotionReduced]);

  if (voicings.length === 0) {
    return (
      <View style={isGrid && styles.emptyGrid}>
        <EmptyListNotice finder={finder} />
      </View>
    );
  }
  return (
    <View
      role="group"
      aria-label={t("chords.voicings.label")}
      style={isGrid ? styles.grid : styles.carousel}
    >
      <RecyclerList
        ref={listRef}
        data={voicings}
        horizontal={!isGrid}
        numColumns={columnCount}
        renderItem={({ item, index }) => (
          <VoicingItem
            voicing={item}
            instrument={instrument}
            index={index}
            voicingCount={voicings.length}
            width={cardWidth}
            selected={item === selectedVoicing}
            onSelect={selectVoicing}
          />
        )}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: EDGE_PADDING,
          paddingBottom: isGrid ? arrangement.bottomPadding : 0,
        }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SPACING.page, marginVertical: -CARD_MARGIN },
  grid: { flex: 1, marginTop: 6 },
  emptyGrid: { padding: SPACING.page },
});
