import FileMusic from "lucide-react-native/icons/file-music";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useMemo } from "react";
import { StyleSheet } from "react-native";
import { ChordFinder } from "@/components/ChordFinder";
import { FavouritesButton } from "@/components/ChordFinder/FavouritesButton";
import { useChordFinder } from "@/components/ChordFinder/useChordFinder";
import { useTuningName } from "@/components/ChordFinder/useTuningName";
import { AppText } from "@/components/ui/AppText";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useAppNavigation, useRouteParams } from "@/hooks/useAppNavigation";
import { useFeedback } from "@/hooks/useFeedback";
import { useTranslation } from "@/hooks/useTranslation";
import { getChordName } from "@/lib/chords/chordName";
import { getVoicingPositions } from "@/lib/chords/voicing";
import type { Instrument } from "@/lib/instrument/geometry";
import { getTrackInstrument } from "@/lib/score/pitches";
import { insertChordAtCursor } from "@/store/editor/insertChord";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectTunings } from "@/store/tunings/selectors";

/** Returns null unless the open score has a fretted track with `trackId`. */
function useTrackInstrument(trackId: string | undefined): Instrument | null {
  const score = useAppSelector((state) => state.editor.score);
  const tunings = useAppSelector(selectTunings);
  return useMemo(() => {
    const track = score?.tracks.find(({ id }) => id === trackId);
    if (!score || !track || track.instrument === "drums") return null;
    return getTrackInstrument(score, track, tunings);
  }, [score, trackId, tunings]);
}

function TrackChordFinder({ instrument }: { instrument: Instrument }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const finder = useChordFinder(instrument);
  const tuning = useTuningName()(instrument.openPitches);
  const { selectedVoicing } = finder;

  function insertVoicing(): void {
    // A second tap during the closing transition must not insert the chord again.
    if (!selectedVoicing || !navigation.isFocused()) return;
    const chord = {
      positions: getVoicingPositions(selectedVoicing),
      chordName: getChordName(selectedVoicing),
    };
    if (dispatch(insertChordAtCursor(chord))) navigation.goBack();
    else showToast({ message: t("chords.picker.insertFailed"), isError: true });
  }

  return (
    <Screen
      title={t("chords.picker.title")}
      headerActions={<FavouritesButton finder={finder} />}
      scrollable={false}
      footer={
        <CapsuleButton
          large
          variant="primary"
          icon={Plus}
          label={t("chords.picker.insert")}
          disabled={!selectedVoicing}
          onPress={insertVoicing}
        />
      }
    >
      <ChordFinder
        finder={finder}
        bottomInset={0}
        instrumentControls={
          <AppText color="textSecondary" numberOfLines={2} style={styles.tuning}>
            {instrument.capo > 0
              ? t("chords.tuningWithCapo", { tuning, fret: instrument.capo })
              : tuning}
          </AppText>
        }
      />
    </Screen>
  );
}

/** The Chord Finder as opened from the editor, on the strings and capo of one track. */
export default function ChordPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const instrument = useTrackInstrument(useRouteParams<"ChordPicker">()?.trackId);

  if (instrument) return <TrackChordFinder instrument={instrument} />;
  return (
    <Screen title={t("chords.picker.title")}>
      <EmptyState
        icon={FileMusic}
        title={t("chords.picker.noTrackTitle")}
        message={t("chords.picker.noTrackMessage")}
      >
        <CapsuleButton
          variant="primary"
          label={t("chords.picker.openTabs")}
          onPress={() => navigation.popTo("Home", { screen: "Tabs" })}
        />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tuning: { flex: 1, paddingLeft: 4 },
});
