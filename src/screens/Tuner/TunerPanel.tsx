import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MicrophoneNotice } from "@/components/MicrophoneNotice";
import { PegRow } from "@/components/PegRow";
import { useKeepScreenAwake } from "@/hooks/useKeepScreenAwake";
import { useLayout } from "@/hooks/useLayout";
import { useTranslation } from "@/hooks/useTranslation";
import { clampToRange } from "@/lib/common/math";
import type { Tuning } from "@/lib/instrument/tuning";
import { formatOpenString } from "@/lib/tuner/spelling";
import { SPACING } from "@/themes";
import { Advice } from "./Advice";
import { LockControl } from "./LockControl";
import { NoteDisplay } from "./NoteDisplay";
import { useTuner } from "./useTuner";

/** The window height that everything but the gauge needs, including the header and the tab bar. */
const STACKED_RESERVED_HEIGHT = 450;
const SIDE_BY_SIDE_RESERVED_HEIGHT = 225;
const MIN_GAUGE_HEIGHT = 120;
const MAX_GAUGE_HEIGHT = 380;

/** The live part of the screen, which alone renders again with each reading. */
export function TunerPanel({ tuning }: { tuning: Tuning }): ReactElement {
  const { t } = useTranslation();
  const { height, isShort } = useLayout();
  const { microphone, state, readout, isReferencePlaying, lockString } = useTuner(tuning);
  useKeepScreenAwake(microphone.status === "listening");

  if (microphone.status === "denied" || microphone.status === "failed") {
    return <MicrophoneNotice {...microphone} />;
  }

  const { targetString, tunedStrings } = state;
  const lockedString = state.isLocked ? targetString : null;
  const activeString = readout ? targetString : lockedString;
  const status = readout?.verdict ?? (isReferencePlaying ? "reference" : "waiting");
  const reservedHeight = isShort ? SIDE_BY_SIDE_RESERVED_HEIGHT : STACKED_RESERVED_HEIGHT;

  function describeTarget(): string {
    if (activeString === null) {
      return tunedStrings.length === tuning.strings.length ? t("tuner.allTuned") : "";
    }
    const target = { string: activeString, note: formatOpenString(tuning, activeString) };
    return readout?.distantStringAdvice
      ? t(`tuner.distantString.${readout.distantStringAdvice}`, target)
      : t("tuner.string", target);
  }

  return (
    <View style={[styles.panel, isShort && styles.sideBySide]}>
      <View style={isShort && styles.half}>
        <NoteDisplay
          readout={readout}
          tuning={tuning}
          status={status}
          maxHeight={clampToRange(height - reservedHeight, MIN_GAUGE_HEIGHT, MAX_GAUGE_HEIGHT)}
        />
      </View>
      <View style={[styles.controls, isShort ? styles.half : styles.stackedControls]}>
        <Advice status={status} detail={describeTarget()} />
        <View>
          <PegRow
            strings={tuning.strings}
            selectedString={lockedString}
            activeString={activeString}
            tunedStrings={tunedStrings}
            onPress={lockString}
          />
          <LockControl lockedString={lockedString} onChange={lockString} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: "center" },
  sideBySide: { flexDirection: "row", alignItems: "center", gap: SPACING.page },
  half: { flex: 1 },
  stackedControls: { flexGrow: 0.7 },
  controls: {
    justifyContent: "space-evenly",
    gap: SPACING.controlGap,
  },
});
