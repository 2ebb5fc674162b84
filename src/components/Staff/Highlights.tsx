import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { LAYER_COLORS, RADII, useTheme } from "@/themes";
import { STAFF_COLORS_BY_SCHEME } from "@/themes/staff";
import {
  type Frame,
  getBeatFrame,
  getCursorFrame,
  getMeasureFrames,
  getMountedMeasureRange,
  getSelectionFrames,
  type StaffWindow,
} from "./frames";
import type { StaffProps } from "./types";

interface HighlightsProps extends Pick<StaffProps, "cursor" | "selection" | "loop"> {
  staffWindow: StaffWindow;
}

interface LoopFlagProps {
  staffWindow: StaffWindow;
  measureIndex: number;
  letter: "A" | "B";
}

const LOOP_FLAG_SIZE = 16;

function getSingleMeasureFrames(staffWindow: StaffWindow, measureIndex: number): Frame[] {
  return getMeasureFrames(staffWindow, {
    firstMeasureIndex: measureIndex,
    lastMeasureIndex: measureIndex,
  });
}

function getOverfullFrames(staffWindow: StaffWindow): Frame[] {
  const { firstMeasureIndex, lastMeasureIndex } = getMountedMeasureRange(staffWindow);
  return staffWindow.layout.plans
    .slice(firstMeasureIndex, lastMeasureIndex + 1)
    .filter((plan) => plan.content.isOverfull)
    .flatMap((plan) => getSingleMeasureFrames(staffWindow, plan.measureIndex));
}

function Tints({ frames, color }: { frames: Frame[]; color: string }): ReactElement[] {
  return frames.map((frame, index) => (
    <View key={index} style={[styles.tint, frame, { backgroundColor: color }]} />
  ));
}

/** Sits under the first barline of the loop for A, and under the last for B. */
function LoopFlag({ staffWindow, measureIndex, letter }: LoopFlagProps): ReactElement | null {
  const frame = getSingleMeasureFrames(staffWindow, measureIndex).at(0);
  if (!frame) return null;
  const barlineX = frame.left + (letter === "A" ? 0 : frame.width);
  const left = barlineX - LOOP_FLAG_SIZE / 2;
  const top = frame.top + frame.height - LOOP_FLAG_SIZE / 2;
  return (
    <View style={[styles.loopFlag, { left, top }]}>
      <AppText variant="badge" color="onLayer" allowFontScaling={false}>
        {letter}
      </AppText>
    </View>
  );
}

/** What lies behind the music: the loop, overfull measures, the selection and the cursor. */
export function Highlights({
  staffWindow,
  cursor,
  selection,
  loop,
}: HighlightsProps): ReactElement {
  const colors = STAFF_COLORS_BY_SCHEME[useTheme().scheme];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {loop && (
        <>
          <Tints frames={getMeasureFrames(staffWindow, loop)} color={colors.loopTint} />
          <LoopFlag staffWindow={staffWindow} measureIndex={loop.firstMeasureIndex} letter="A" />
          <LoopFlag staffWindow={staffWindow} measureIndex={loop.lastMeasureIndex} letter="B" />
        </>
      )}
      <Tints frames={getOverfullFrames(staffWindow)} color={colors.overfullTint} />
      {selection && (
        <Tints frames={getSelectionFrames(staffWindow, selection)} color={colors.selectionTint} />
      )}
      {cursor && (
        <>
          <Tints frames={[getBeatFrame(staffWindow, cursor)]} color={colors.cursorTint} />
          <View
            testID="staff-cursor"
            style={[
              styles.cursor,
              getCursorFrame(staffWindow, cursor),
              { borderColor: colors.cursor },
            ]}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tint: { position: "absolute", borderRadius: RADII.badge },
  cursor: { position: "absolute", borderRadius: 4, borderWidth: 1.5 },
  loopFlag: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    width: LOOP_FLAG_SIZE,
    height: LOOP_FLAG_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: LAYER_COLORS.gold,
  },
});
