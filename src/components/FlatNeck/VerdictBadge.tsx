import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { createStyles } from "@/themes";

/** A tick or a cross on the top right corner of its parent. */
export function VerdictBadge({ verdict }: { verdict: "correct" | "wrong" }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[verdict]]}>
      <Icon icon={verdict === "correct" ? Check : X} size={12} color="onStatusFill" />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    position: "absolute",
    top: -4,
    right: -4,
    padding: 1,
    borderRadius: 9,
    borderWidth: 1.5,
    borderColor: colors.page,
  },
  correct: { backgroundColor: colors.successFill },
  wrong: { backgroundColor: colors.dangerFill },
}));
