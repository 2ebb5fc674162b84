// The library's browser version cannot be operated by keyboard; the browser's own control can.
import type { ReactElement } from "react";
import { MIN_TARGET_SIZE, useTheme } from "@/themes";
import type { SliderProps } from "./types";

export function Slider({
  label,
  value,
  minimum,
  maximum,
  step,
  onChange,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      value={value}
      min={minimum}
      max={maximum}
      step={step}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ width: "100%", height: MIN_TARGET_SIZE, margin: 0, accentColor: colors.primary }}
    />
  );
}
