import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { applyOpacity, RADII, useTheme } from "@/themes";
import { type Frame, getMarkFrame, getMountedMeasureRange, type StaffWindow } from "./frames";
import { MARK_APPEARANCES } from "./markAppearances";
import type { BeatMark } from "./types";

interface MarksProps {
  staffWindow: StaffWindow;
  marks: readonly BeatMark[];
}

const ICON_SIZE = 14;
const TINT_OPACITY = 0.18;

const Mark = memo(function Mark(props: Frame & Pick<BeatMark, "kind">): ReactElement {
  const { kind, ...frame } = props;
  const { icon, color } = MARK_APPEARANCES[kind];
  const backgroundColor = applyOpacity(useTheme().colors[color], TINT_OPACITY);
  return (
    <View style={[styles.mark, frame, { backgroundColor }]}>
      <Icon icon={icon} size={ICON_SIZE} color={color} />
    </View>
  );
});

/** Shows how each beat was played, by a tint with a sign at its foot. */
export function Marks({ staffWindow, marks }: MarksProps): ReactElement[] {
  const { firstMeasureIndex, lastMeasureIndex } = getMountedMeasureRange(staffWindow);
  // A repeated beat may have several marks, of which the last is shown.
  const markByKey = new Map<string, BeatMark>();
  for (const mark of marks) {
    const { measureIndex, voiceIndex, beatIndex } = mark.address;
    if (measureIndex < firstMeasureIndex || measureIndex > lastMeasureIndex) continue;
    markByKey.set(`${measureIndex} ${voiceIndex} ${beatIndex}`, mark);
  }
  return Array.from(markByKey, ([key, { address, kind }]) => (
    <Mark key={key} kind={kind} {...getMarkFrame(staffWindow, address)} />
  ));
}

const styles = StyleSheet.create({
  mark: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "flex-end",
    borderRadius: RADII.badge,
  },
});
