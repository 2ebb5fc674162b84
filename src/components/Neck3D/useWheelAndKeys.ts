import type { RefObject } from "react";
import type { View } from "react-native";
import type { ViewStore } from "./viewStore";

/** Phones send a view no wheel or key events; the browser's version handles them. */
export function useWheelAndKeys(_viewRef: RefObject<View | null>, _viewStore: ViewStore): void {}
