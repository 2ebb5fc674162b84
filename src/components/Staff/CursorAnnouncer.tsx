import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Platform, StyleSheet, Text } from "react-native";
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

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(description);
  }, [description]);

  return (
    <Text testID="staff-description" aria-live="polite" style={styles.visuallyHidden}>
      {description}
    </Text>
  );
}

const styles = StyleSheet.create({
  visuallyHidden: { position: "absolute", width: 1, height: 1, overflow: "hidden" },
});
