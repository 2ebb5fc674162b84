import { FlashList } from "@shopify/flash-list";
import BookHeart from "lucide-react-native/icons/book-heart";
import Heart from "lucide-react-native/icons/heart";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { useTranslation } from "@/hooks/useTranslation";
import { formatChordName, parseChordName } from "@/lib/chords/chordName";
import { createVoicing } from "@/lib/chords/createVoicing";
import type { Chord } from "@/lib/chords/types";
import { isSameInstrument } from "@/lib/instrument/geometry";
import type { ChordFavourite } from "@/store/chords/favouritesSlice";
import { useAppSelector } from "@/store/hooks";
import { SPACING } from "@/themes";
import type { ChordFinderState } from "./useChordFinder";
import { useTuningName } from "./useTuningName";
import { CARD_MARGIN, VoicingCard } from "./VoicingCard";

const MIN_CARD_WIDTH = 116;

interface FavouritesButtonProps {
  finder: ChordFinderState;
  /** Without it, only the favourites for the finder's own strings and capo are listed. */
  onChangeInstrument?: (instrument: { openPitches: number[]; capo: number }) => void;
}

function FavouriteList({
  finder,
  onChangeInstrument,
  onClose,
}: FavouritesButtonProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const getTuningName = useTuningName();
  const favourites = useAppSelector((state) => state.chordFavourites.favourites);
  const [listWidth, setListWidth] = useState(0);
  const columnCount = Math.floor(listWidth / MIN_CARD_WIDTH);
  const requiredInstrument = onChangeInstrument ? null : finder.instrument;

  const entries = useMemo(
    () =>
      favourites.flatMap((favourite) => {
        if (requiredInstrument && !isSameInstrument(favourite, requiredInstrument)) return [];
        const chord = parseChordName(favourite.chordName);
        return chord ? [{ favourite, chord, voicing: createVoicing(chord, favourite) }] : [];
      }),
    [favourites, requiredInstrument],
  );

  function openFavourite(
    chord: Chord,
    { frets, fingers, openPitches, capo }: ChordFavourite,
  ): void {
    onClose();
    onChangeInstrument?.({ openPitches, capo });
    finder.openSavedShape(chord, { frets, fingers }, { openPitches, capo });
  }

  function renderEntry({ favourite, chord, voicing }: (typeof entries)[number]): ReactElement {
    const tuning = getTuningName(favourite.openPitches);
    const caption =
      favourite.capo > 0 ? t("chords.tuningWithCapo", { tuning, fret: favourite.capo }) : tuning;
    const title = formatChordName(chord);
    return (
      <VoicingCard
        voicing={voicing}
        instrument={favourite}
        width={listWidth / columnCount}
        name={`${title}, ${caption}`}
        title={title}
        caption={caption}
        onPress={() => openFavourite(chord, favourite)}
      />
    );
  }

  if (entries.length === 0) {
    const titleKey = favourites.length > 0 ? "noneForInstrument" : "emptyTitle";
    return (
      <EmptyState
        icon={Heart}
        title={t(`chords.favourites.${titleKey}`)}
        message={t("chords.favourites.emptyMessage")}
      />
    );
  }
  return (
    <View
      style={styles.list}
      onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
    >
      {columnCount > 0 && (
        <FlashList
          data={entries}
          numColumns={columnCount}
          keyExtractor={({ favourite }) => favourite.id}
          renderItem={({ item }) => renderEntry(item)}
          contentContainerStyle={styles.listContent}
        />
      )}
    </View>
  );
}

/** The header button that lists the saved voicings. */
export function FavouritesButton(props: FavouritesButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <IconButton
        icon={BookHeart}
        label={t("chords.favourites.title")}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        visible={isSheetOpen}
        title={t("chords.favourites.title")}
        scrollable={false}
        onClose={closeSheet}
      >
        <FavouriteList {...props} onClose={closeSheet} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: SPACING.page - CARD_MARGIN },
  listContent: { paddingVertical: SPACING.cardGap },
});
