import type { ReactElement } from "react";
import { SceneNeck } from "@/components/SceneNeck";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { ControlRow } from "@/components/ui/ControlRow";
import { Notice } from "@/components/ui/Notice";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useNeckView } from "@/hooks/useNeckView";
import { usePluck } from "@/hooks/usePluck";
import { useSetting } from "@/hooks/useSetting";
import { useTranslation } from "@/hooks/useTranslation";
import { findChordsByPitches } from "@/lib/chords/findChordsByPitches";
import { toggleItem } from "@/lib/common/toggleItem";
import type { NeckPosition } from "@/lib/instrument/geometry";
import { FIRST_OCTAVE, getPitchClassAt, listPitchClassPositions } from "@/lib/theory/positions";
import { listScalesForNotes } from "@/lib/theory/scaleMatching";
import { getViewKey } from "@/lib/trainer/neckView";
import type { NeckMark } from "@/lib/trainer/scene";
import { ChordLink } from "./ChordLink";
import { ScaleResults } from "./ScaleResults";

/** Fewer notes fit about a hundred scales. */
const MIN_NOTE_COUNT = 3;

interface NoteSearchProps {
  /** In the order tapped; the first counts as the root. */
  pitchClasses: readonly number[];
  onChange: (pitchClasses: number[]) => void;
}

export function NoteSearch({ pitchClasses, onChange }: NoteSearchProps): ReactElement {
  const { t } = useTranslation();
  const { view, instrument } = useNeckView();
  const accidentalStyle = useSetting("accidentalStyle");
  const pluckPositions = usePluck(instrument);
  const hasEnoughNotes = pitchClasses.length >= MIN_NOTE_COUNT;

  function togglePosition(position: NeckPosition): void {
    void pluckPositions([position]);
    onChange(toggleItem(pitchClasses, getPitchClassAt(instrument, position)));
  }

  const marks = listPitchClassPositions(instrument, pitchClasses, FIRST_OCTAVE).map(
    (position): NeckMark => ({
      ...position,
      color: "pink",
      shape: getPitchClassAt(instrument, position) === pitchClasses[0] ? "root" : "note",
    }),
  );
  // Stacked an octave apart, so that the first note is the bass.
  const pitches = pitchClasses.map((pitchClass, index) => pitchClass + 12 * index);
  const chord = hasEnoughNotes ? findChordsByPitches(pitches, accidentalStyle).at(0) : undefined;

  const input = (
    <>
      <SceneNeck
        scene={{ key: getViewKey(view), fretWindow: FIRST_OCTAVE, marks }}
        onPressPosition={togglePosition}
      />
      {pitchClasses.length > 0 && (
        <ControlRow>
          <CapsuleButton label={t("common.clear")} onPress={() => onChange([])} />
          {chord && <ChordLink chord={chord} />}
        </ControlRow>
      )}
    </>
  );
  const results = hasEnoughNotes ? (
    <ScaleResults scales={listScalesForNotes(pitchClasses)} />
  ) : (
    <Notice message={t("theory.scaleSearch.tapNotes", { count: MIN_NOTE_COUNT })} />
  );
  return <TwoColumns first={input} second={results} />;
}
