import Mic from "lucide-react-native/icons/mic";
import Volume2 from "lucide-react-native/icons/volume-2";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useSetting } from "@/hooks/useSetting";
import { useTranslation } from "@/hooks/useTranslation";
import { convertPitchToHz } from "@/lib/instrument/pitch";
import type { Tuning } from "@/lib/instrument/tuning";
import type { Readout } from "@/lib/tuner/readout";
import { formatPitchInTuning } from "@/lib/tuner/spelling";
import { Dial } from "./Dial";
import { formatSignedNumber } from "./formatSignedNumber";
import { STATUS_COLORS, type TunerStatus } from "./tunerStatus";

// Sizes as fractions of the dial's width.
const HEIGHT_RATIO = 0.58;
const LETTER_SIZE_RATIO = 0.36;
const OCTAVE_SIZE_RATIO = 0.14;
const ICON_SIZE_RATIO = 0.2;

interface NoteDisplayProps {
  readout: Readout | null;
  tuning: Tuning;
  status: TunerStatus;
  /** The height that the dial and the note may take together. */
  maxHeight: number;
}

/** The chromatic reading: the dial, the nearest note, and its cents and hertz. */
export function NoteDisplay(props: NoteDisplayProps): ReactElement {
  const { readout, tuning, status, maxHeight } = props;
  const { t } = useTranslation();
  const a4Hz = useSetting("a4Hz");
  const accidentalStyle = useSetting("accidentalStyle");
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const width = Math.min(availableWidth, maxHeight / HEIGHT_RATIO);
  const letterSize = width * LETTER_SIZE_RATIO;
  const letterHeight = letterSize * 1.2;

  function renderNote({ notePitch, verdict }: Readout): ReactElement {
    const noteName = formatPitchInTuning(notePitch, tuning, accidentalStyle);
    const octaveIndex = noteName.search(/[-\d]/);
    return (
      <AppText
        variant="display"
        color={verdict === "inTune" ? "successText" : "text"}
        allowFontScaling={false}
        style={{ fontSize: letterSize, lineHeight: letterHeight }}
      >
        {noteName.slice(0, octaveIndex)}
        <AppText
          variant="headline"
          color="textSecondary"
          allowFontScaling={false}
          style={{ fontSize: width * OCTAVE_SIZE_RATIO }}
        >
          {noteName.slice(octaveIndex)}
        </AppText>
      </AppText>
    );
  }

  function renderFigures({ notePitch, cents, wholeCents }: Readout): ReactElement {
    const frequencyHz = convertPitchToHz(notePitch + cents / 100, a4Hz);
    return (
      <>
        <AppText variant="title" style={[styles.figure, styles.cents]}>
          {t("tuner.cents", { count: Math.abs(wholeCents), value: formatSignedNumber(wholeCents) })}
        </AppText>
        <AppText variant="title" color="textSecondary" style={styles.figure}>
          {t("tuner.hertz", { value: frequencyHz.toFixed(1) })}
        </AppText>
      </>
    );
  }

  return (
    <View
      accessible
      role="group"
      testID="tuner-reading"
      // A hidden tab reports a width of 0.
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width || Infinity)}
    >
      <View style={[styles.gauge, { width, height: width * HEIGHT_RATIO }]}>
        <Dial width={width} cents={readout?.cents ?? null} needleColor={STATUS_COLORS[status]} />
        <View style={[styles.note, { height: letterHeight }]}>
          {readout ? (
            renderNote(readout)
          ) : (
            <Icon
              icon={status === "reference" ? Volume2 : Mic}
              size={width * ICON_SIZE_RATIO}
              color="line"
            />
          )}
        </View>
      </View>
      <View style={styles.figures}>
        {readout ? (
          renderFigures(readout)
        ) : (
          <AppText color="textSecondary">{t("tuner.referencePitch", { value: a4Hz })}</AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: "center", justifyContent: "flex-end" },
  note: { alignItems: "center", justifyContent: "center" },
  figures: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 20,
    minHeight: 24,
  },
  figure: { flex: 1, fontVariant: ["tabular-nums"] },
  cents: { textAlign: "right" },
});
