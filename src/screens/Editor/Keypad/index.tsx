import PencilRuler from "lucide-react-native/icons/pencil-ruler";
import { memo, type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "@/hooks/useTranslation";
import { DRUM_PAD_ROWS } from "@/lib/editor/drumPads";
import { DURATIONS } from "@/lib/score/types";
import { selectIsDrumTrack } from "@/store/editor/selectors";
import { useAppSelector } from "@/store/hooks";
import type { ActionHandler } from "../types";
import { ActionKeys } from "./ActionKey";
import { Key } from "./Key";
import { KeyRow } from "./KeyRow";
import { DigitKey, DrumPad, DurationKey, StringKeys } from "./noteKeys";

const FRETTED_MARKS = [
  "hammer",
  "pull",
  "slide",
  "bend",
  "tie",
  "vibrato",
  "palmMute",
  "dead",
  "harmonic",
  "grace",
  "secondVoice",
  "openBeat",
] as const;
const DRUM_MARKS = ["grace", "secondVoice", "openBeat"] as const;

const DIGIT_ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 0],
];

const SELECTION_ACTIONS = ["select", "selectMeasure", "selectAll", "secondVoice"] as const;
const EDIT_ROWS = [
  ["copy", "cut", "paste", "duplicate", "openBeat"],
  ["insertBeat", "deleteBeat", "insertMeasureAfter", "deleteMeasure", "openMeasure"],
  ["fourthDown", "transposeDown", "transposeUp", "fourthUp", "shiftDown", "shiftUp"],
] as const;

interface KeypadProps {
  /** Puts the tool rows beside the entry rows, for tablets. */
  isWide: boolean;
  onAction: ActionHandler;
}

export const Keypad = memo(function Keypad({ isWide, onAction }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const isDrumTrack = useAppSelector(selectIsDrumTrack);
  const [showsEditKeys, setShowsEditKeys] = useState(false);
  const marks = isDrumTrack ? DRUM_MARKS : FRETTED_MARKS;

  function renderEntryRows(): ReactNode[] {
    if (showsEditKeys) {
      return EDIT_ROWS.map((row) => <ActionKeys key={row[0]} actions={row} onAction={onAction} />);
    }
    if (isDrumTrack) {
      return DRUM_PAD_ROWS.map((row) =>
        row.map((drumPitch) => <DrumPad key={drumPitch} drumPitch={drumPitch} />),
      );
    }
    return [
      <StringKeys key="strings" />,
      ...DIGIT_ROWS.map((row) => row.map((digit) => <DigitKey key={digit} digit={digit} />)),
    ];
  }

  const [topRow, middleRow, bottomRow] = renderEntryRows();
  const toolKeys = (
    <>
      <ActionKeys
        actions={isDrumTrack ? ["repeatBeat"] : ["openChordFinder", "repeatBeat"]}
        onAction={onAction}
      />
      <Key
        label={t("editor.editKeys")}
        caption={t("editor.editKeys")}
        symbol={PencilRuler}
        selected={showsEditKeys}
        onPress={() => setShowsEditKeys(!showsEditKeys)}
      />
    </>
  );

  return (
    <View
      role="group"
      aria-label={t("editor.keypad")}
      style={[styles.keypad, isWide && styles.wide]}
    >
      <View style={isWide && styles.half}>
        <KeyRow pinnedKeys={toolKeys}>
          <ActionKeys actions={showsEditKeys ? SELECTION_ACTIONS : marks} onAction={onAction} />
        </KeyRow>
        <KeyRow
          pinnedKeys={<ActionKeys actions={["dot", "triplet", "rest"]} onAction={onAction} />}
        >
          {DURATIONS.map((duration) => (
            <DurationKey key={duration} duration={duration} />
          ))}
        </KeyRow>
        {isWide && !showsEditKeys && (
          <KeyRow
            pinnedKeys={<ActionKeys actions={["openMeasure", "select"]} onAction={onAction} />}
          >
            <ActionKeys actions={EDIT_ROWS[0]} onAction={onAction} />
          </KeyRow>
        )}
      </View>
      <View style={isWide && styles.half}>
        <KeyRow hasOnePinnedKey pinnedKeys={<ActionKeys actions={["erase"]} onAction={onAction} />}>
          {topRow}
        </KeyRow>
        <KeyRow
          pinnedKeys={
            <ActionKeys
              actions={isDrumTrack ? ["previousMeasure", "nextMeasure"] : ["moveDown", "moveUp"]}
              onAction={onAction}
            />
          }
        >
          {middleRow}
        </KeyRow>
        <KeyRow pinnedKeys={<ActionKeys actions={["moveLeft", "moveRight"]} onAction={onAction} />}>
          {bottomRow}
        </KeyRow>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: { alignSelf: "center", width: "100%", maxWidth: 1200, padding: 4, paddingTop: 0 },
  wide: { flexDirection: "row", gap: 12 },
  half: { flex: 1 },
});
