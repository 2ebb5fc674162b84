// The library's browser version does not expose which segment is selected to screen readers.
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { createStyles, FONTS, MIN_TARGET_SIZE, SHADOWS } from "@/themes";
import { DEFAULT_SEGMENT_WIDTH, type SegmentedControlProps } from "./types";

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, options, value, onChange, segmentWidth = DEFAULT_SEGMENT_WIDTH } = props;
  const styles = useStyles();
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.track, { width: options.length * segmentWidth }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, isSelected && styles.thumb]}>
              <AppText
                variant="description"
                centered
                numberOfLines={1}
                style={isSelected && styles.selectedLabel}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: "row",
    maxWidth: "100%",
    borderRadius: 12,
    backgroundColor: colors.resting,
  },
  segment: { flex: 1, minHeight: MIN_TARGET_SIZE, padding: 3 },
  face: { flex: 1, justifyContent: "center", borderRadius: 9 },
  thumb: { backgroundColor: colors.raised, boxShadow: SHADOWS.card },
  selectedLabel: { fontFamily: FONTS.semibold },
}));
