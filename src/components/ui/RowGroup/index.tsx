import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { createStyles } from "@/themes";

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  group: { gap: 0, paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.cardOutline },
}));
