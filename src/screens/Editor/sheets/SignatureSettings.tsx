import * as Note from "@tonaljs/note";
import { type ReactElement, useState } from "react";
import { Chip } from "@/components/ui/Chip";
import { ControlRow } from "@/components/ui/ControlRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { StepperRow } from "@/components/ui/StepperRow";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TextField } from "@/components/ui/TextField";
import { useTranslation } from "@/hooks/useTranslation";
import { formatNoteName } from "@/lib/instrument/pitch";
import {
  findTimeSignatureRange,
  getKeyAt,
  getTempoAt,
  setKey,
  setTempo,
  setTimeSignature,
} from "@/lib/score/edits/measures";
import { parseTimeSignature } from "@/lib/score/time";
import { DURATIONS, type KeySignature, MAX_TEMPO, MIN_TEMPO, type Score } from "@/lib/score/types";
import { selectOpenScore } from "@/store/editor/selectors";
import { useAppSelector } from "@/store/hooks";
import { useRunCommand } from "../useRunCommand";

const COMMON_TIME_SIGNATURES = ["3/4", "4/4", "6/8", "12/8"];
const MAX_BEAT_COUNT = 32;
const MAX_ACCIDENTAL_COUNT = 7;

interface TempoFieldProps {
  initialTempo: number;
  onChange: (tempo: number) => void;
}

function parseTempo(text: string): number | null {
  const tempo = Number(text);
  return Number.isInteger(tempo) && tempo >= MIN_TEMPO && tempo <= MAX_TEMPO ? tempo : null;
}

/** Applies a tempo as it is typed. While the text is invalid, the initial tempo is back in force. */
function TempoField({ initialTempo, onChange }: TempoFieldProps): ReactElement {
  const { t } = useTranslation();
  const [originalTempo] = useState(initialTempo);
  const [text, setText] = useState(String(initialTempo));
  const errorMessage = t("editor.measure.tempoError", { minimum: MIN_TEMPO, maximum: MAX_TEMPO });

  function handleChangeText(changedText: string): void {
    setText(changedText);
    onChange(parseTempo(changedText) ?? originalTempo);
  }

  return (
    <TextField
      label={t("editor.measure.tempo")}
      value={text}
      error={parseTempo(text) === null ? errorMessage : undefined}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      onChangeText={handleChangeText}
    />
  );
}

/** The tempo, time signature and key from one measure on. */
export function SignatureSettings({ measureIndex }: { measureIndex: number }): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const score = useAppSelector(selectOpenScore);
  // Fixed on opening: stepping through the next section's time signature must not merge with it.
  const [range] = useState(() => findTimeSignatureRange(score, measureIndex));
  const { beatCount, beatUnit } = parseTimeSignature(
    score.tracks[0].measures[measureIndex].timeSig,
  );
  const key = getKeyAt(score, measureIndex);
  const tonic = formatNoteName(Note.transposeFifths(key.mode === "major" ? "C" : "A", key.fifths));

  function editScore(undoGroup: string, transform: (current: Score) => Score): void {
    void runCommand((session) => ({ score: transform(session.score), undoGroup }));
  }
  const changeTimeSignature = (timeSig: string): void =>
    editScore("timeSig", (current) => setTimeSignature(current, range, timeSig));
  const changeKey = (fields: Partial<KeySignature>): void =>
    editScore("key", (current) => setKey(current, measureIndex, { ...key, ...fields }));

  return (
    <>
      <TempoField
        initialTempo={getTempoAt(score, measureIndex)}
        onChange={(tempo) =>
          editScore("tempo", (current) => setTempo(current, measureIndex, tempo))
        }
      />
      <ControlRow>
        {COMMON_TIME_SIGNATURES.map((timeSig) => (
          <Chip
            key={timeSig}
            label={timeSig}
            selected={timeSig === `${beatCount}/${beatUnit}`}
            onPress={() => changeTimeSignature(timeSig)}
          />
        ))}
      </ControlRow>
      <RowGroup>
        <StepperRow
          label={t("editor.measure.beatCount")}
          value={beatCount}
          minimum={1}
          maximum={MAX_BEAT_COUNT}
          onChange={(count) => changeTimeSignature(`${count}/${beatUnit}`)}
        />
        <StepperRow
          label={t("editor.measure.beatUnit")}
          value={Math.log2(beatUnit)}
          valueText={String(beatUnit)}
          minimum={0}
          maximum={DURATIONS.length - 1}
          onChange={(index) => changeTimeSignature(`${beatCount}/${DURATIONS[index]}`)}
        />
        <StepperRow
          label={t("editor.measure.key")}
          value={key.fifths}
          valueText={t(`editor.measure.keyNames.${key.mode}`, { tonic })}
          minimum={-MAX_ACCIDENTAL_COUNT}
          maximum={MAX_ACCIDENTAL_COUNT}
          onChange={(fifths) => changeKey({ fifths })}
        />
        <SwitchRow
          label={t("editor.measure.minor")}
          value={key.mode === "minor"}
          onChange={(isMinor) => changeKey({ mode: isMinor ? "minor" : "major" })}
        />
      </RowGroup>
    </>
  );
}
