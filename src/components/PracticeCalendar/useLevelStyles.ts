import { createStyles } from "@/themes";
import { CALENDAR_TINTS } from "@/themes/calendar";

/** Returns the background style of each GoalLevel. */
export const useLevelStyles = createStyles((colors) => ({
  none: {},
  started: { backgroundColor: CALENDAR_TINTS.started },
  half: { backgroundColor: CALENDAR_TINTS.half },
  met: { backgroundColor: colors.successFill },
}));
