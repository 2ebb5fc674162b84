import Play from "lucide-react-native/icons/play";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { FlatNeck } from "@/components/FlatNeck";
import type { NeckDot } from "@/components/FlatNeck/types";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useLayout } from "@/hooks/useLayout";
import { usePluck } from "@/hooks/usePluck";
import { useSetting } from "@/hooks/useSetting";
import { useTranslation } from "@/hooks/useTranslation";
import { createVoicing } from "@/lib/chords/createVoicing";
import { findChordsByPitches } from "@/lib/chords/findChordsByPitches";
import { getMaxVoicingFret } from "@/lib/chords/generator/constraints";
import type { ChordVoicing } from "@/lib/chords/types";
import { getVoicingPitches, getVoicingPositions, MUTED_FRET } from "@/lib/chords/voicing";
import { getVoicingNotes } from "@/lib/chords/voicingNotes";
import { type NeckPosition, getPitchAt, type Instrument } from "@/lib/instrument/geometry";
import { formatNoteName, formatPitchClass, getPitchClass } from "@/lib/instrument/pitch";
import { selectChordInstrument } from "@/store/chords/selectors";
import { useAppSelector } from "@/store/hooks";
import { LAYER_COLORS, SPACING } from "@/themes";
import { ShapeNames } from "./ShapeNames";

const TRIAD_TONE_COUNT = 3;

function createNamedDots(voicing: ChordVoicing, instrument: Instrument): NeckDot[] {
  return getVoicingNotes(voicing, instrument).map(({ string, fret, noteName }) => ({
    string,
    fret,
    label: formatNoteName(noteName),
    color: noteName === voicing.root ? LAYER_COLORS.pink : LAYER_COLORS.turquoise,
    shape: noteName === voicing.root ? "root" : "note",
  }));
}

/** Chooses the message for `pitches` that have no name. */
function getHintKey(pitches: readonly number[]): "instructions" | "tooFewNotes" | "noName" {
  if (pitches.length === 0) return "instructions";
  return new Set(pitches.map(getPitchClass)).size < TRIAD_TONE_COUNT ? "tooFewNotes" : "noName";
}

/** Names the shape that the user taps out on the neck. */
export default function ChordNamingScreen(): ReactElement {
  const { t } = useTranslation();
  const instrument = useAppSelector(selectChordInstrument);
  const accidentalStyle = useSetting("accidentalStyle");
  const { isShort } = useLayout();
  const pluckPositions = usePluck(instrument);
  const mutedFrets = instrument.openPitches.map(() => MUTED_FRET);
  const [frets, setFrets] = useState(mutedFrets);

  const fingering = { frets, fingers: frets.map(() => 0) };
  const positions = getVoicingPositions(fingering);
  const pitches = getVoicingPitches(fingering, instrument);
  const namedVoicings = findChordsByPitches(pitches, accidentalStyle).map((chord) =>
    createVoicing(chord, fingering),
  );
  const dots =
    namedVoicings.length > 0
      ? createNamedDots(namedVoicings[0], instrument)
      : positions.map((position) => ({ ...position, color: LAYER_COLORS.turquoise }));

  function togglePosition(position: NeckPosition): void {
    const stringIndex = frets.length - position.string;
    const nextFret = frets[stringIndex] === position.fret ? MUTED_FRET : position.fret;
    if (nextFret !== MUTED_FRET) void pluckPositions([position]);
    setFrets(frets.map((fret, index) => (index === stringIndex ? nextFret : fret)));
  }

  const isEmpty = positions.length === 0;
  const actions = (
    <View style={styles.actions}>
      <CapsuleButton
        large
        label={t("common.clear")}
        disabled={isEmpty}
        onPress={() => setFrets(mutedFrets)}
        style={styles.action}
      />
      <CapsuleButton
        large
        variant="primary"
        icon={Play}
        label={t("common.play")}
        disabled={isEmpty}
        onPress={() => pluckPositions(positions)}
        style={styles.action}
      />
    </View>
  );
  const neck = (
    <FlatNeck
      stringCount={frets.length}
      firstFret={0}
      lastFret={getMaxVoicingFret(instrument)}
      dots={dots}
      getCellLabel={(position) =>
        formatPitchClass(getPitchAt(instrument, position), accidentalStyle)
      }
      onPressPosition={togglePosition}
    />
  );
  const result = (
    <>
      {namedVoicings.length > 0 ? (
        <ShapeNames namedVoicings={namedVoicings} instrument={instrument} />
      ) : (
        <Notice message={t(`chords.naming.${getHintKey(pitches)}`)} />
      )}
      {instrument.capo > 0 && (
        <Notice message={t("chords.details.capo", { fret: instrument.capo })} />
      )}
    </>
  );

  // A phone held sideways has room for the neck only if the rest sits beside it.
  return (
    <Screen title={t("chords.naming.title")} wide footer={!isShort && actions}>
      <View style={[styles.sections, isShort && styles.sideBySide]}>
        <View style={isShort && styles.neckColumn}>{neck}</View>
        <View style={[styles.sections, isShort && styles.resultColumn]}>
          {isShort && actions}
          {result}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: SPACING.controlGap },
  action: { flex: 1 },
  sections: { gap: SPACING.cardGap },
  sideBySide: { flexDirection: "row" },
  neckColumn: { flex: 2, minWidth: 0 },
  resultColumn: { flex: 1 },
});
