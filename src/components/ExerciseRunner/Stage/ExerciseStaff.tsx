import { type ReactElement, useCallback, useMemo } from "react";
import { View } from "react-native";
import { Staff } from "@/components/Staff";
import type { BeatMark, PlayheadPosition, StaffCursor } from "@/components/Staff/types";
import { useLayout } from "@/hooks/useLayout";
import { useServices } from "@/hooks/useServices";
import type { Mark, TimedExercise } from "@/lib/drills/exercise";
import type { TimedPlan } from "@/lib/drills/timedPlan";
import { findBarAt, getTickAt } from "@/lib/playback/score/timeline";
import type { StageProps } from "./types";

/** A longer score scrolls in a box of its own, which engraves only what is in view. */
const MAX_INLINE_MEASURE_COUNT = 4;
const BOX_HEIGHT_RATIO = { oneColumn: 0.42, twoColumns: 0.62 };
/** For reading from a metre away. */
const RUNNING_ZOOM = 1.25;

/** Keeps the latest mark of each beat, since repeats play a beat more than once. */
function listBeatMarks(marks: readonly Mark[]): BeatMark[] {
  const marksByBeat = new Map<string, BeatMark>();
  for (const { kind, addresses = [] } of marks) {
    for (const address of addresses) {
      const key = `${address.measureIndex}:${address.voiceIndex}:${address.beatIndex}`;
      marksByBeat.set(key, { address, kind });
    }
  }
  return [...marksByBeat.values()];
}

/** The staff scrolls to its cursor, which brings a range further down into view. */
function getRangeCursor({ range, trackIndex }: TimedExercise): StaffCursor | null {
  if (!range || range.firstMeasureIndex === 0) return null;
  return {
    trackIndex,
    measureIndex: range.firstMeasureIndex,
    voiceIndex: 0,
    beatIndex: 0,
    string: 1,
  };
}

export function ExerciseStaff(
  props: StageProps<TimedExercise> & { plan: TimedPlan },
): ReactElement {
  const { exercise, result, phase, plan } = props;
  const { transport } = useServices();
  const { height, hasTwoColumns, isShort } = useLayout();
  const marks = useMemo(() => listBeatMarks(result.marks), [result.marks]);
  const isRunning = phase === "running";
  const isBoxed = !isRunning && exercise.score.bars.length > MAX_INLINE_MEASURE_COUNT;

  const getPlayheadPosition = useCallback((): PlayheadPosition | null => {
    const timeSec = transport.getPositionSec();
    if (timeSec === null || timeSec > plan.endSec) return null;
    // During the count-in the playhead waits at the first note, and so keeps it in view.
    const bar = findBarAt(plan.timeline, timeSec);
    return bar && { measureIndex: bar.measureIndex, tick: Math.max(0, getTickAt(bar, timeSec)) };
  }, [transport, plan]);

  const staff = (
    <Staff
      score={exercise.score}
      trackIndex={exercise.trackIndex}
      viewMode="tab"
      zoom={isRunning && !isShort ? RUNNING_ZOOM : 1}
      loop={exercise.range}
      cursor={isBoxed && phase !== "example" ? getRangeCursor(exercise) : null}
      marks={marks}
      getPlayheadPosition={isRunning || phase === "example" ? getPlayheadPosition : null}
      inline={!isRunning && !isBoxed}
    />
  );
  if (!isBoxed) return staff;
  const heightRatio = hasTwoColumns ? BOX_HEIGHT_RATIO.twoColumns : BOX_HEIGHT_RATIO.oneColumn;
  return <View style={{ height: heightRatio * height }}>{staff}</View>;
}
