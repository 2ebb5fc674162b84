import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { SpringView } from "@/components/ui/SpringView";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { createStyles, MIN_TARGET_SIZE, RADII } from "@/themes";

interface ChipProps extends Omit<TouchableProps, "children"> {
  label: string;
}

export function Chip({ label, selected, style, ...touchableProps }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <SpringView trigger={selected}>
      <Touchable
        selected={selected}
        style={[styles.chip, selected && styles.selected, style]}
        {...touchableProps}
      >
        <AppText variant="button" color={selected ? "onSelected" : "text"} centered>
          {label}
        </AppText>
      </Touchable>
    </SpringView>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    justifyContent: "center",
    minWidth: 56,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.resting,
  },
  selected: { backgroundColor: colors.selected },
}));
