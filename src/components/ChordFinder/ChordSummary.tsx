import ChevronRight from "lucide-react-native/icons/chevron-right";
import Heart from "lucide-react-native/icons/heart";
import Play from "lucide-react-native/icons/play";
import Turtle from "lucide-react-native/icons/turtle";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { useTranslation } from "@/hooks/useTranslation";
import { formatChordName, getChordName } from "@/lib/chords/chordName";
import { getChordTones } from "@/lib/chords/tones";
import { STRUM_INTERVAL_SEC } from "@/lib/playback/pluck";
import { createFavourite, toggleFavourite } from "@/store/chords/favouritesSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { ChordDetails } from "./ChordDetails";
import { NoteStrip } from "./NoteStrip";
import type { SelectedVoicingProps } from "./types";

/** Slow enough to hear whether each string rings. */
const SLOW_PICK_INTERVAL_SEC = 0.4;

interface ChordSummaryProps extends SelectedVoicingProps {
  onPlay: (intervalSec: number) => void;
}

/** The chord's name and notes, which open its details, beside the favourite and play buttons. */
export function ChordSummary({ onPlay, ...voicingProps }: ChordSummaryProps): ReactElement {
  const { chord, instrument, voicing } = voicingProps;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const name = formatChordName(chord);
  const favourite = voicing && createFavourite(getChordName(chord), voicing, instrument);
  const isFavourite = useAppSelector((state) =>
    state.chordFavourites.favourites.some(({ id }) => id === favourite?.id),
  );

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t("chords.details.open", { name })}
        onPress={() => setAreDetailsOpen(true)}
        style={styles.chord}
      >
        <View style={styles.nameRow}>
          <AppText variant="headline" aria-live="polite" style={styles.name}>
            {name}
          </AppText>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </View>
        <NoteStrip notes={getChordTones(chord)} />
      </Touchable>
      <View style={styles.actions}>
        <IconButton
          icon={Heart}
          label={t("chords.favourites.toggle")}
          selected={isFavourite}
          disabled={!favourite}
          onPress={() => favourite && dispatch(toggleFavourite(favourite))}
        />
        <IconButton
          icon={Turtle}
          label={t("chords.pickSlowly")}
          disabled={!voicing}
          onPress={() => onPlay(SLOW_PICK_INTERVAL_SEC)}
        />
        <CapsuleButton
          large
          variant="primary"
          icon={Play}
          label={t("common.play")}
          disabled={!voicing}
          onPress={() => onPlay(STRUM_INTERVAL_SEC)}
          style={styles.playButton}
        />
      </View>
      <BottomSheet
        visible={areDetailsOpen}
        title={name}
        size="content"
        onClose={() => setAreDetailsOpen(false)}
      >
        <ChordDetails {...voicingProps} />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 4,
  },
  chord: { flexGrow: 1, flexShrink: 1, paddingLeft: 4 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: 2 },
  name: { flexShrink: 1 },
  actions: { flexDirection: "row", alignItems: "center" },
  playButton: { marginLeft: 4, paddingHorizontal: 20 },
});
