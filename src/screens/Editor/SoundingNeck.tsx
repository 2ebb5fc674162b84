import { type ReactElement, useState } from "react";
import { shallowEqual } from "react-redux";
import { FlatNeck } from "@/components/FlatNeck";
import { useAnimationFrame } from "@/hooks/useAnimationFrame";
import { useLayout } from "@/hooks/useLayout";
import type { ScorePlayer } from "@/hooks/useScorePlayer";
import { useSetting } from "@/hooks/useSetting";
import { togglePosition } from "@/lib/editor/entry";
import { type NeckPosition, getPitchAt, MAX_FRET } from "@/lib/instrument/geometry";
import { formatPitchClass } from "@/lib/instrument/pitch";
import { listSoundingNotes } from "@/lib/playback/score/timedBeats";
import type { Note } from "@/lib/score/types";
import { selectCursorBeat, selectCursorInstrument } from "@/store/editor/selectors";
import { useAppSelector } from "@/store/hooks";
import { LAYER_COLORS } from "@/themes";
import { useRunCommand } from "./useRunCommand";

/** From this window height the cells are large enough to write notes by tapping them. */
const TAPPABLE_MIN_HEIGHT = 1000;
const COMPACT_CELL_HEIGHT = 24;
/** The neck scrolls only when the notes move further than this, so that it does not jitter. */
const FOCUS_TOLERANCE_FRETS = 3;

function useFocusFret(notes: readonly Note[]): number {
  const [focusFret, setFocusFret] = useState(0);
  const frets = notes.map((note) => note.fret).filter((fret) => fret > 0);
  if (frets.length === 0) return focusFret;
  const centreFret = Math.round((Math.min(...frets) + Math.max(...frets)) / 2);
  if (Math.abs(centreFret - focusFret) > FOCUS_TOLERANCE_FRETS) setFocusFret(centreFret);
  return focusFret;
}

/** Shows the notes that sound during playback, and otherwise those at the cursor. */
export function SoundingNeck({
  getPlayheadPosition,
}: Pick<ScorePlayer, "getPlayheadPosition">): ReactElement {
  const runCommand = useRunCommand();
  const isTappable = useLayout().height >= TAPPABLE_MIN_HEIGHT;
  const accidentalStyle = useSetting("accidentalStyle");
  const instrument = useAppSelector(selectCursorInstrument);
  const trackIndex = useAppSelector((state) => state.editor.cursor.trackIndex);
  const cursorBeat = useAppSelector(selectCursorBeat);
  const [soundingNotes, setSoundingNotes] = useState<Note[]>([]);
  const stringCount = instrument.openPitches.length;
  const notes = (getPlayheadPosition ? soundingNotes : (cursorBeat?.notes ?? [])).filter(
    // For one frame after a change of track, the sounding notes are still the other track's.
    ({ string }) => string >= 1 && string <= stringCount,
  );
  const focusFret = useFocusFret(notes);

  useAnimationFrame(getPlayheadPosition !== null, () => {
    const position = getPlayheadPosition?.();
    const next = position ? listSoundingNotes(position.timeline, position.timeSec, trackIndex) : [];
    if (!shallowEqual(next, soundingNotes)) setSoundingNotes(next);
  });

  function writePosition(position: NeckPosition): void {
    void runCommand((session) => togglePosition(session, position));
  }

  return (
    <FlatNeck
      stringCount={stringCount}
      firstFret={0}
      lastFret={MAX_FRET}
      focusFret={focusFret}
      cellHeight={isTappable ? undefined : COMPACT_CELL_HEIGHT}
      dots={notes.map(({ string, fret }) => ({
        string,
        fret,
        color: LAYER_COLORS.pink,
        label: formatPitchClass(getPitchAt(instrument, { string, fret }), accidentalStyle),
      }))}
      onPressPosition={isTappable ? writePosition : undefined}
    />
  );
}
