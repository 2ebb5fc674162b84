import type { ReactElement, Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import type { Emitter } from "@/lib/common/emitter";
import type { Grip } from "@/lib/hand/grip";
import type { NeckPosition } from "@/lib/instrument/geometry";
import type { Matrix4 } from "@/lib/neck/linearAlgebra";
import type { StageSize } from "@/lib/neck/view";
import type { ViewStore } from "./viewStore";

export interface Neck3DHandle {
  /** Vibrates the strings of `positions` in order from now; takes the arguments of `usePluck`. */
  vibrateStrings: (positions: readonly NeckPosition[], intervalSec?: number) => void;
}

export interface Neck3DProps {
  /** One per string, lowest first, counted from the capo; −1 is muted. */
  frets: readonly number[];
  /** One per string, lowest first: 1 is the index, 4 the little finger and 0 none. */
  fingers: readonly number[];
  /** The capo's fret, or 0 for none. */
  capo?: number;
  /** Describes the voicing to screen readers. */
  description: string;
  /** Shown in place of the scene and its controls when WebGL is unavailable. */
  fallback: ReactElement;
  /** Must give the stage its size, such as a height or `flex: 1`. */
  style?: StyleProp<ViewStyle>;
  ref?: Ref<Neck3DHandle>;
}

export type InteractiveNeckProps = Omit<Neck3DProps, "fallback" | "style">;

export type HandMode = "solid" | "seeThrough" | "hidden";

export interface StringPluck {
  /** 0 is the lowest string. */
  stringIndex: number;
  /** On the clock of `performance.now`. */
  timeMs: number;
}

/** What the markers need in order to follow a frame that is being drawn. */
export interface SceneFrame {
  viewMatrix: Matrix4;
  stage: StageSize;
  /** 0 as the hand leaves a voicing and 1 once it holds the next. */
  poseProgress: number;
}

export interface SceneProps {
  grip: Grip;
  handMode: HandMode;
  leftHanded: boolean;
  isMotionReduced: boolean;
  viewStore: ViewStore;
  pluckEmitter: Emitter<readonly StringPluck[]>;
  frameEmitter: Emitter<SceneFrame>;
}
