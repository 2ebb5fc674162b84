import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { SwipeToDelete } from "@/components/ui/SwipeToDelete";
import { useDeleteSession } from "@/hooks/useDeleteSession";
import { useFormatDuration } from "@/hooks/useFormatDuration";
import { useTranslation } from "@/hooks/useTranslation";
import { type EpochDay, getTimestampDay } from "@/lib/journal/days";
import { formatDay } from "@/lib/journal/formatDay";
import type { PracticeSession } from "@/lib/journal/session";
import { SPACING } from "@/themes";

const MAX_NOTE_LINE_COUNT = 4;

interface SessionCardProps {
  session: PracticeSession;
  today: EpochDay;
  onEdit: (sessionId: string) => void;
}

export const SessionCard = memo(function SessionCard({
  session,
  today,
  onEdit,
}: SessionCardProps): ReactElement {
  const { t } = useTranslation();
  const formatDuration = useFormatDuration();
  const deleteSession = useDeleteSession();

  function formatRelativeDay(day: EpochDay): string {
    if (day === today) return t("journal.today");
    return day === today - 1 ? t("journal.yesterday") : formatDay(day, "medium");
  }

  return (
    <SwipeToDelete onDelete={() => deleteSession(session)}>
      <Card
        testID="session-card"
        accessibilityHint={t("journal.entry.edit")}
        onPress={() => onEdit(session.id)}
      >
        <View style={styles.summary}>
          <View style={styles.titles}>
            <AppText variant="cardTitle" numberOfLines={2}>
              {session.focus || t("journal.history.noFocus")}
            </AppText>
            <AppText variant="description" color="textSecondary">
              {formatRelativeDay(getTimestampDay(session.startedAt))}
            </AppText>
          </View>
          <AppText variant="cardTitle">{formatDuration(session.minutes)}</AppText>
        </View>
        {session.note ? (
          <AppText numberOfLines={MAX_NOTE_LINE_COUNT}>{session.note}</AppText>
        ) : null}
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: "row", gap: SPACING.cardGap },
  titles: { flex: 1, gap: 2 },
});
