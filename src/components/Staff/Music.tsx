import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStableCallback } from "@/hooks/useStableCallback";
import { createRange } from "@/lib/common/math";
import type { DrawSystem } from "@/lib/engraving/draw/drawSystem";
import {
  findBeatAtPoint,
  findSystemIndexAtY,
  getStavesExtent,
} from "@/lib/engraving/layout/positions";
import type { VerticalExtent } from "@/lib/engraving/layout/system";
import { createIncrementalLayout, findSystemIndex } from "@/lib/engraving/layout/trackLayout";
import { useAppSelector } from "@/store/hooks";
import { selectTunings } from "@/store/tunings/selectors";
import { useTheme } from "@/themes";
import { STAFF_COLORS_BY_SCHEME } from "@/themes/staff";
import { getCursorFrame, type StaffWindow } from "./frames";
import { Highlights } from "./Highlights";
import { Marks } from "./Marks";
import { Playhead } from "./Playhead";
import { PressArea, type PressPoint } from "./PressArea";
import { SystemView } from "./SystemView";
import type { StaffPressHandler } from "./types";
import { useStaffProps } from "./useStaffProps";
import type { Viewport } from "./useViewport";

interface MusicProps {
  drawSystem: DrawSystem;
  width: number;
  /** Null mounts every system and never scrolls. */
  viewport: Viewport | null;
}

const POINTS_PER_STAFF_UNIT = 0.85;

export function Music({ drawSystem, width, viewport }: MusicProps): ReactElement {
  const props = useStaffProps();
  const { score, trackIndex, viewMode, zoom = 1, cursor } = props;
  const { inks } = STAFF_COLORS_BY_SCHEME[useTheme().scheme];
  const tunings = useAppSelector(selectTunings);
  const scale = POINTS_PER_STAFF_UNIT * zoom;

  const [updateLayout] = useState(createIncrementalLayout);
  const layout = useMemo(
    () => updateLayout({ score, trackIndex, tunings, viewMode, width: width / scale }),
    [updateLayout, score, trackIndex, tunings, viewMode, width, scale],
  );
  const { systems, systemTops } = layout;
  const mountedExtent = viewport?.mountedExtent ?? { top: 0, bottom: Infinity };
  const firstSystemIndex = findSystemIndexAtY(layout, mountedExtent.top / scale);
  const lastSystemIndex = findSystemIndexAtY(layout, mountedExtent.bottom / scale);
  const staffWindow: StaffWindow = { layout, scale, firstSystemIndex, lastSystemIndex };

  function getSystemExtent(systemIndex: number): VerticalExtent {
    return { top: systemTops[systemIndex] * scale, bottom: systemTops[systemIndex + 1] * scale };
  }

  /** Shows the next system too, so that the player can read ahead. */
  function revealPlayingSystem(systemIndex: number): void {
    const { top, bottom } = getStavesExtent(layout, systemIndex);
    viewport?.revealExtents([
      getSystemExtent(Math.min(systemIndex + 1, systems.length - 1)),
      getSystemExtent(systemIndex),
      { top: top * scale, bottom: bottom * scale },
    ]);
  }

  const cursorFrame = cursor ? getCursorFrame(staffWindow, cursor) : null;
  const cursorSystemIndex = cursor ? findSystemIndex(systems, cursor.measureIndex) : null;
  const revealCursor = useEffectEvent(() => {
    if (cursorSystemIndex === null || !cursorFrame) return;
    viewport?.revealExtents([
      getSystemExtent(cursorSystemIndex),
      { top: cursorFrame.top, bottom: cursorFrame.top + cursorFrame.height },
    ]);
  });
  useEffect(() => revealCursor(), [cursorFrame?.left, cursorFrame?.top, layout, viewport?.height]);

  function reportPress(point: PressPoint, handler: StaffPressHandler | undefined): void {
    const staffPoint = { x: point.x / scale, y: point.y / scale };
    const { string, ...location } = findBeatAtPoint(layout, staffPoint, cursor?.voiceIndex ?? 0);
    handler?.({ trackIndex, ...location }, string);
  }

  const handleTap = useStableCallback((point: PressPoint) => reportPress(point, props.onTap));
  const handleLongPress = useStableCallback((point: PressPoint) =>
    reportPress(point, props.onLongPress ?? props.onTap),
  );

  return (
    <>
      <PressArea
        height={systemTops[systems.length] * scale}
        onTap={handleTap}
        onLongPress={handleLongPress}
      />
      <View style={[StyleSheet.absoluteFill, styles.drawing]}>
        <Highlights
          staffWindow={staffWindow}
          cursor={cursor}
          selection={props.selection}
          loop={props.loop}
        />
        {props.marks && <Marks staffWindow={staffWindow} marks={props.marks} />}
        {createRange(firstSystemIndex, lastSystemIndex).map((systemIndex) => (
          <SystemView
            key={systemIndex}
            system={systems[systemIndex]}
            // An edit can reflow every later system. The one that was edited is painted first.
            isDeferred={cursorSystemIndex !== null && systemIndex !== cursorSystemIndex}
            top={systemTops[systemIndex] * scale}
            drawSystem={drawSystem}
            scale={scale}
            inks={inks}
          />
        ))}
        {props.getPlayheadPosition && (
          <Playhead
            staffWindow={staffWindow}
            getPosition={props.getPlayheadPosition}
            onEnterSystem={revealPlayingSystem}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Touches pass through to the PressArea, without a hit test against every SVG path.
  drawing: { pointerEvents: "none" },
});
