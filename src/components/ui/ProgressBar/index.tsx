import type { ReactElement } from "react";
import { View } from "react-native";
import { clampToRange } from "@/lib/common/math";
import { createStyles } from "@/themes";

interface ProgressBarProps {
  label: string;
  fraction: number;
  fillColor?: string;
}

export function ProgressBar({ label, fraction, fillColor }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(clampToRange(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%` },
          fillColor ? { backgroundColor: fillColor } : null,
        ]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    alignSelf: "stretch",
    overflow: "hidden",
    borderRadius: 4,
    backgroundColor: colors.resting,
  },
  fill: { height: 8, borderRadius: 4, backgroundColor: colors.primary },
}));
