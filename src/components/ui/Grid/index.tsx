import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/themes";

interface GridProps {
  columnCount: number;
  gap?: number;
  children: ReactNode;
}

/** Lays its children out in equal columns. */
export function Grid({ columnCount, gap = SPACING.cardGap, children }: GridProps): ReactElement {
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(children, (child) =>
        child ? (
          <View style={{ width: `${99.99 / columnCount}%`, padding: gap / 2 }}>{child}</View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
});
