import { useWindowDimensions } from "react-native";
import { TWO_COLUMN_MIN_WIDTH } from "@/themes";

const SHORT_WINDOW_MAX_HEIGHT = 500;

interface Layout {
  width: number;
  height: number;
  /** True on tablets and on phones held sideways. */
  hasTwoColumns: boolean;
  /** True on phones held sideways. */
  isShort: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    hasTwoColumns: width >= TWO_COLUMN_MIN_WIDTH,
    isShort: height <= SHORT_WINDOW_MAX_HEIGHT,
  };
}
