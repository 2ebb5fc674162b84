import { memo, type ReactElement } from "react";
import { useSetting } from "@/hooks/useSetting";
import { useTranslation } from "@/hooks/useTranslation";
import { createRange } from "@/lib/common/math";
import { chooseString, enterDigit, enterDrum, enterFret } from "@/lib/editor/entry";
import { setRhythm } from "@/lib/editor/marks";
import { formatPitchClass } from "@/lib/instrument/pitch";
import type { Duration } from "@/lib/score/types";
import { selectCursorInstrument, selectHasCursorDrum } from "@/store/editor/selectors";
import { useAppSelector } from "@/store/hooks";
import { getDrumName } from "../getDrumName";
import { useRunCommand } from "../useRunCommand";
import { Key } from "./Key";
import { DURATION_ICONS } from "./musicIcons";

/** Holding a digit enters the fret this much higher. */
const LONG_PRESS_FRET_OFFSET = 10;
const LONG_PRESS_DELAY_MS = 350;

export function DurationKey({ duration }: { duration: Duration }): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const isCurrent = useAppSelector((state) => state.editor.rhythm.duration === duration);
  return (
    <Key
      label={t("staff.noteValue", { duration: t(`staff.durations.${duration}`) })}
      symbol={DURATION_ICONS[duration]}
      selected={isCurrent}
      onPress={() => void runCommand((session) => setRhythm(session, { duration }))}
    />
  );
}

export function DigitKey({ digit }: { digit: number }): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const highFret = digit + LONG_PRESS_FRET_OFFSET;
  return (
    <Key
      isRaised
      label={t("editor.fretKey", { fret: digit })}
      accessibilityHint={t("editor.fretKeyHint", { fret: highFret })}
      symbol={String(digit)}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={() => void runCommand((session) => enterDigit(session, digit, Date.now()))}
      onLongPress={() => void runCommand((session) => enterFret(session, highFret))}
    />
  );
}

const StringKey = memo(function StringKey(props: { string: number; note: string }): ReactElement {
  const { string, note } = props;
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const isCurrent = useAppSelector((state) => state.editor.cursor.string === string);
  return (
    <Key
      isRaised
      label={t("editor.stringKey", { string, note })}
      symbol={note}
      caption={t("editor.stringKeyCaption", { string })}
      selected={isCurrent}
      onPress={() => void runCommand((session) => chooseString(session, string))}
    />
  );
});

/** The track's strings, lowest first. */
export function StringKeys(): ReactElement[] {
  const { openPitches } = useAppSelector(selectCursorInstrument);
  const accidentalStyle = useSetting("accidentalStyle");
  return createRange(1, openPitches.length)
    .reverse()
    .map((string) => (
      <StringKey
        key={string}
        string={string}
        note={formatPitchClass(openPitches[string - 1], accidentalStyle)}
      />
    ));
}

export function DrumPad({ drumPitch }: { drumPitch: number }): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const isInBeat = useAppSelector((state) => selectHasCursorDrum(state, drumPitch));
  const name = getDrumName(t, drumPitch);
  return (
    <Key
      isRaised
      label={name}
      caption={name}
      selected={isInBeat}
      onPress={() => void runCommand((session) => enterDrum(session, drumPitch))}
    />
  );
}
