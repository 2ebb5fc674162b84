import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useIosAnnouncement } from "@/hooks/useIosAnnouncement";
import type { Track } from "@/lib/score/types";
import { describeCursor } from "./descriptions";
import type { StaffCursor } from "./types";

interface CursorAnnouncerProps {
  track: Track;
  cursor: StaffCursor;
}

/** Tells a screen reader what is under the cursor whenever that changes. */
export function CursorAnnouncer({ track, cursor }: CursorAnnouncerProps): ReactElement {
  const { t } = useTranslation();
  const description = describeCursor(track, cursor, t);
  useIosAnnouncement(description);

  return (
    <AppText testID="staff-description" aria-live="polite" style={styles.visuallyHidden}>
      {description}
    </AppText>
  );
}

const styles = StyleSheet.create({
  visuallyHidden: { position: "absolute", width: 1, height: 1, overflow: "hidden" },
});
