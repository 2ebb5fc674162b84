import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useIosAnnouncement } from "@/hooks/useIosAnnouncement";
import { useTranslation } from "@/hooks/useTranslation";
import { describeCursor } from "./descriptions";
import { useStaffProps } from "./useStaffProps";

/** Tells a screen reader what is under the cursor whenever that changes. */
export function CursorAnnouncer(): ReactElement | null {
  const { score, trackIndex, cursor } = useStaffProps();
  const { t } = useTranslation();
  const description = cursor ? describeCursor(score.tracks[trackIndex], cursor, t) : null;
  useIosAnnouncement(description);
  if (description === null) return null;

  return (
    <AppText testID="staff-description" aria-live="polite" style={styles.visuallyHidden}>
      {description}
    </AppText>
  );
}

const styles = StyleSheet.create({
  visuallyHidden: { position: "absolute", width: 1, height: 1, overflow: "hidden" },
});
