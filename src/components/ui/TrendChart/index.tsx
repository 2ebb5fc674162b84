import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { createStyles } from "@/themes";

const MAX_BAR_HEIGHT = 64;

interface TrendChartProps {
  label: string;
  /** Oldest first; the last is highlighted. */
  values: readonly number[];
  maximum?: number;
}

export function TrendChart({
  label,
  values,
  maximum = Math.max(1, ...values),
}: TrendChartProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`${label}: ${values.join(", ")}`} style={styles.chart}>
      <AppText variant="description" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.columns}>
        {values.map((value, index) => (
          <View key={index} style={styles.column}>
            <AppText variant="caption" centered maxFontSizeMultiplier={1.2}>
              {value}
            </AppText>
            <View
              style={[
                styles.bar,
                index === values.length - 1 && styles.latestBar,
                { height: (MAX_BAR_HEIGHT * value) / maximum },
              ]}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { gap: 6, marginTop: 4 },
  columns: { flexDirection: "row", alignItems: "flex-end", gap: 6 },
  column: { flex: 1, gap: 2, maxWidth: 56 },
  bar: { minHeight: 2, borderRadius: 4, backgroundColor: colors.line },
  latestBar: { backgroundColor: colors.primary },
}));
