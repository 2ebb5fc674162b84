import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { RecyclerList } from "@/components/ui/RecyclerList";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useTranslation } from "@/hooks/useTranslation";
import type { EpochDay } from "@/lib/journal/days";
import { formatDay } from "@/lib/journal/formatDay";
import { listSessionsOnDay } from "@/lib/journal/session";
import { useAppSelector } from "@/store/hooks";
import { MIN_TARGET_SIZE, SPACING } from "@/themes";
import { SessionCard } from "./SessionCard";

interface HistoryProps {
  today: EpochDay;
  /** Null lists every session. */
  selectedDay: EpochDay | null;
  onShowAll: () => void;
  /** Without `sessionId`, opens the form for a new session. */
  onOpenEntry: (sessionId?: string) => void;
  /** Scrolls with the list, above its heading. */
  header: ReactNode;
}

export function History({
  today,
  selectedDay,
  onShowAll,
  onOpenEntry,
  header,
}: HistoryProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const allSessions = useAppSelector((state) => state.journal.sessions);
  const isFiltered = selectedDay !== null;
  const newestFirst = useMemo(() => {
    const sessions =
      selectedDay === null ? allSessions : listSessionsOnDay(allSessions, selectedDay);
    return [...sessions].reverse();
  }, [allSessions, selectedDay]);

  return (
    <RecyclerList
      data={newestFirst}
      keyExtractor={(session) => session.id}
      // Otherwise a change of filter would scroll the calendar in the header out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <SessionCard session={item} today={today} onEdit={onOpenEntry} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <View style={styles.headingRow}>
            <AppText role="heading" aria-level={2} variant="title" style={styles.heading}>
              {isFiltered ? formatDay(selectedDay, "medium") : t("journal.history.title")}
            </AppText>
            {isFiltered && (
              <CapsuleButton label={t("journal.history.showAll")} onPress={onShowAll} />
            )}
          </View>
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={NotebookPen}
          title={t(isFiltered ? "journal.history.emptyDayTitle" : "journal.history.emptyTitle")}
          message={isFiltered ? undefined : t("journal.history.emptyMessage")}
        >
          <CapsuleButton
            icon={Plus}
            label={t("journal.history.addOne")}
            onPress={() => onOpenEntry()}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.cardGap, paddingHorizontal: SPACING.page, paddingVertical: 4 },
  headingRow: { flexDirection: "row", alignItems: "center", minHeight: MIN_TARGET_SIZE },
  heading: { flex: 1, marginHorizontal: 4 },
  cell: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.cardGap },
});
