import type { ReactElement, Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import type { FretPosition } from "@/lib/instrument/geometry";

export interface Neck3DHandle {
  /** Vibrates the strings of `positions` in order from now; takes the arguments of `usePluck`. */
  vibrateStrings: (positions: readonly FretPosition[], intervalSec?: number) => void;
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
