import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { createStyles, RADII, SHADOWS, SPACING } from "@/themes";

type CardProps = ViewProps &
  Pick<TouchableProps, "onPress" | "onLongPress" | "disabled" | "selected">;

/** An outlined surface. With `onPress` it is a button, so it must not contain other controls. */
export function Card({ style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, props.selected && styles.selected, style];
  return props.onPress ? (
    <Touchable style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.controlGap,
    padding: SPACING.card,
    borderRadius: RADII.card,
    borderCurve: "continuous",
    borderWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  selected: { borderColor: colors.text },
}));
