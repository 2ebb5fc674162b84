import { type ReactElement, useMemo } from "react";
import { FlatNeck } from "@/components/FlatNeck";
import type { NeckDot } from "@/components/FlatNeck/types";
import { PlayButton } from "@/components/NeckControls/PlayButton";
import { ControlRow } from "@/components/ui/ControlRow";
import { usePluck } from "@/hooks/usePluck";
import { useStepPlayback } from "@/hooks/useStepPlayback";
import { COURSE_INSTRUMENT } from "@/lib/course/instrument";
import { parsePosition } from "@/lib/course/notation";
import type { PictureOfKind } from "@/lib/course/types";
import { type NeckPosition, getPitchAt } from "@/lib/instrument/geometry";
import { formatPitchClass } from "@/lib/instrument/pitch";
import { getFretSpan } from "@/lib/theory/positions";
import { createNoteSteps, SLOW_NOTE_SEC, VISIBLE_FRET_COUNT } from "@/lib/trainer/playbackSteps";
import { LAYER_COLORS } from "@/themes";

function createDot(position: NeckPosition, root: string | undefined): NeckDot {
  // The only accidental in any neck picture is the B♭ of G minor.
  const label = formatPitchClass(getPitchAt(COURSE_INSTRUMENT, position), "flats");
  return label === root
    ? { ...position, label, shape: "root", color: LAYER_COLORS.pink }
    : { ...position, label, color: LAYER_COLORS.turquoise };
}

export function NeckPicture(picture: PictureOfKind<"neck">): ReactElement {
  const pluckPositions = usePluck(COURSE_INSTRUMENT);
  const playback = useStepPlayback("lesson", COURSE_INSTRUMENT);
  const positions = useMemo(
    () => picture.positions.split(" ").map(parsePosition),
    [picture.positions],
  );
  const fretSpan = getFretSpan(positions);
  const firstFret = Math.max(0, fretSpan.firstFret - 1);
  return (
    <>
      <FlatNeck
        stringCount={COURSE_INSTRUMENT.openPitches.length}
        firstFret={firstFret}
        lastFret={Math.max(fretSpan.lastFret, firstFret + VISIBLE_FRET_COUNT - 1)}
        dots={positions.map((position) => createDot(position, picture.root))}
        focusFret={playback.focusFret}
        litPositions={playback.litPositions}
        onPressPosition={(position) => void pluckPositions([position])}
      />
      <ControlRow>
        <PlayButton
          playback={playback}
          steps={createNoteSteps(COURSE_INSTRUMENT, positions, SLOW_NOTE_SEC)}
        />
      </ControlRow>
    </>
  );
}
