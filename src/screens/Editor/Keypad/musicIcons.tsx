import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import type { IconComponent } from "@/components/ui/Icon";
import { createRange } from "@/lib/common/math";
import type { Duration } from "@/lib/score/types";

const NOTE_HEAD = "M13 18a3.9 2.6 -22 1 1 -7.2 2.9a3.9 2.6 -22 1 1 7.2 -2.9";
const WHOLE_NOTE_HEAD = "M17 13a5 3.4 0 1 1 -10 0a5 3.4 0 1 1 10 0";
const STEM = "M13.1 18.5V2";
const FLAG_SPACING = 3.2;

/** Creates an icon on Lucide's 24-unit grid from an outlined path and a solid one. */
function createMusicIcon(outlinePath: string, solidPath?: string): IconComponent {
  return function MusicIcon({ size, color }): ReactElement {
    return (
      <Svg
        width={size}
        height={size}
        viewBox="0 0 24 24"
        stroke={color}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={outlinePath} fill="none" />
        {solidPath ? <Path d={solidPath} fill={color} /> : null}
      </Svg>
    );
  };
}

function createFlaggedNoteIcon(flagCount: number): IconComponent {
  const flags = createRange(0, flagCount - 1).map(
    (index) => `M13.1 ${2 + index * FLAG_SPACING}c1 2.5 5.5 2 5.5 6`,
  );
  return createMusicIcon(STEM + flags.join(""), NOTE_HEAD);
}

export const DURATION_ICONS: Record<Duration, IconComponent> = {
  1: createMusicIcon(WHOLE_NOTE_HEAD),
  2: createMusicIcon(STEM + NOTE_HEAD),
  4: createFlaggedNoteIcon(0),
  8: createFlaggedNoteIcon(1),
  16: createFlaggedNoteIcon(2),
  32: createFlaggedNoteIcon(3),
  64: createFlaggedNoteIcon(4),
};

export const RestIcon = createMusicIcon(
  "M10 2l4.5 5.5M10.5 11.5l4.5 5.5c-5 -2 -7 1.5 -3 5",
  "M14.5 7.5l-2.5 5.8l-2 -2.4l2.7 -5.6z",
);

export const TieIcon = createMusicIcon("M3 10q9 9 18 0", "M3 10q9 9 18 0q-9 7 -18 0");

export const GraceIcon = createMusicIcon(`${STEM}c1 2.5 5.5 2 5.5 6M8 13l12 -9`, NOTE_HEAD);
