import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/Touchable";
import { createStyles, SPACING } from "@/themes";

interface BrowserCardProps {
  isSelected: boolean;
  onSelect: () => void;
  /** Buttons that appear while the card is selected. */
  actions: ReactNode;
  children: ReactNode;
}

export function BrowserCard({
  isSelected,
  onSelect,
  actions,
  children,
}: BrowserCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <Touchable selected={isSelected} onPress={onSelect} style={styles.summary}>
        {children}
      </Touchable>
      {isSelected && <View style={styles.actions}>{actions}</View>}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  selected: { borderColor: colors.text },
  summary: { flexGrow: 1, gap: 6, padding: SPACING.card },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.controlGap,
    padding: SPACING.card,
    paddingTop: 0,
  },
}));
