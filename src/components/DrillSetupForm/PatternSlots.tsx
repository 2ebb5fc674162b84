import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { Grid } from "@/components/ui/Grid";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useTranslation } from "@/hooks/useTranslation";
import { togglePatternSlot } from "@/lib/drills/patterns";
import { createStyles, MIN_TARGET_SIZE, RADII, SPACING } from "@/themes";

interface PatternSlotsProps {
  pattern: string;
  onChange: (pattern: string) => void;
}

/** One toggle for each movement of the strumming hand in a measure. */
export function PatternSlots({ pattern, onChange }: PatternSlotsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Grid columnCount={4} gap={SPACING.controlGap}>
      {[...pattern].map((slot, index) => {
        const isDown = index % 2 === 0;
        const isStruck = slot !== "-";
        const stroke = t(isDown ? "drills.strokes.down" : "drills.strokes.up");
        return (
          <Touchable
            key={index}
            aria-label={t("drills.setup.slot", { number: index + 1, stroke })}
            selected={isStruck}
            style={[styles.slot, isStruck && styles.struckSlot]}
            onPress={() => onChange(togglePatternSlot(pattern, index))}
          >
            <Icon
              icon={isDown ? ArrowDown : ArrowUp}
              color={isStruck ? "onSelected" : "textSecondary"}
            />
          </Touchable>
        );
      })}
    </Grid>
  );
}

const useStyles = createStyles((colors) => ({
  slot: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADII.row,
    backgroundColor: colors.resting,
  },
  struckSlot: { backgroundColor: colors.selected },
}));
