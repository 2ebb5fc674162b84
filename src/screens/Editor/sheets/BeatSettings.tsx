import { type ReactElement, useState } from "react";
import { Chip } from "@/components/ui/Chip";
import { ControlRow } from "@/components/ui/ControlRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { StepperRow } from "@/components/ui/StepperRow";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TextField } from "@/components/ui/TextField";
import { useTranslation } from "@/hooks/useTranslation";
import { createRange } from "@/lib/common/math";
import { enterDrum } from "@/lib/editor/entry";
import {
  listTargetNotes,
  setBend,
  setChordName,
  setRhythm,
  toggleTriplet,
} from "@/lib/editor/marks";
import { MAX_DRUM_PITCH, MIN_DRUM_PITCH } from "@/lib/instrument/sounds";
import { getBendSemitones } from "@/lib/score/pitches";
import type { Tuplet } from "@/lib/score/types";
import {
  selectCursorBeat,
  selectHasCursorDrum,
  selectIsDrumTrack,
  selectOpenScore,
} from "@/store/editor/selectors";
import { useAppSelector } from "@/store/hooks";
import { getDrumName } from "../getDrumName";
import { useRunCommand } from "../useRunCommand";

const MAX_TUPLET_SIZE = 15;
const BEND_SIZES = [
  { semitones: 0.5, label: "¼" },
  { semitones: 1, label: "½" },
  { semitones: 2, label: "1" },
  { semitones: 3, label: "1½" },
  { semitones: 4, label: "2" },
];

function BendChips(): ReactElement {
  const runCommand = useRunCommand();
  const currentSemitones = useAppSelector((state) => {
    const [note] = listTargetNotes({ ...state.editor, score: selectOpenScore(state) });
    return note ? getBendSemitones(note) : 0;
  });

  function toggleBend(semitones: number): void {
    void runCommand((session) => setBend(session, semitones === currentSemitones ? 0 : semitones));
  }

  return (
    <ControlRow>
      {BEND_SIZES.map(({ semitones, label }) => (
        <Chip
          key={label}
          label={label}
          selected={semitones === currentSemitones}
          onPress={() => toggleBend(semitones)}
        />
      ))}
    </ControlRow>
  );
}

function DrumChip({ drumPitch }: { drumPitch: number }): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  return (
    <Chip
      label={getDrumName(t, drumPitch)}
      selected={useAppSelector((state) => selectHasCursorDrum(state, drumPitch))}
      onPress={() => void runCommand((session) => enterDrum(session, drumPitch))}
    />
  );
}

function TupletRows(): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const tuplet = useAppSelector((state) => state.editor.rhythm.tuplet);
  const changeTuplet = (changedTuplet: Tuplet): void =>
    void runCommand((session) => setRhythm(session, { tuplet: changedTuplet }));

  return (
    <RowGroup>
      <SwitchRow
        label={t("editor.beat.tuplet")}
        value={tuplet !== undefined}
        onChange={() => void runCommand(toggleTriplet)}
      />
      {tuplet && (
        <StepperRow
          label={t("editor.beat.tupletActual")}
          value={tuplet.actual}
          minimum={2}
          maximum={MAX_TUPLET_SIZE}
          onChange={(actual) => changeTuplet({ ...tuplet, actual })}
        />
      )}
      {tuplet && (
        <StepperRow
          label={t("editor.beat.tupletNormal")}
          value={tuplet.normal}
          minimum={1}
          maximum={MAX_TUPLET_SIZE}
          onChange={(normal) => changeTuplet({ ...tuplet, normal })}
        />
      )}
    </RowGroup>
  );
}

/** What a beat can hold beyond the keypad's keys. */
export function BeatSettings(): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const isDrumTrack = useAppSelector(selectIsDrumTrack);
  const chordName = useAppSelector((state) => selectCursorBeat(state)?.chordName);
  const [chordText, setChordText] = useState(chordName ?? "");

  function changeChordName(text: string): void {
    setChordText(text);
    void runCommand((session) => setChordName(session, text));
  }

  return (
    <>
      <TextField
        label={t("editor.beat.chordName")}
        value={chordText}
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={changeChordName}
      />
      <TupletRows />
      <SectionHeading title={t(isDrumTrack ? "editor.beat.drums" : "editor.beat.bend")} />
      {isDrumTrack ? (
        <ControlRow>
          {createRange(MIN_DRUM_PITCH, MAX_DRUM_PITCH).map((drumPitch) => (
            <DrumChip key={drumPitch} drumPitch={drumPitch} />
          ))}
        </ControlRow>
      ) : (
        <BendChips />
      )}
    </>
  );
}
