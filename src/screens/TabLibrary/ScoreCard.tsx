import { format } from "date-fns/format";
import { isToday } from "date-fns/isToday";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { memo, type ReactElement, useRef } from "react";
import { type GestureResponderEvent, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { SwipeToDelete } from "@/components/ui/SwipeToDelete";
import { Touchable } from "@/components/ui/Touchable";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";
import { findTuning } from "@/lib/instrument/tuning";
import type { LibraryEntry } from "@/services/storage/scoreRepository";
import { useAppSelector } from "@/store/hooks";
import { selectTunings } from "@/store/tunings/selectors";
import { SPACING } from "@/themes";
import { useConfirmDelete } from "./useConfirmDelete";

interface ScoreCardProps {
  entry: LibraryEntry;
  onOpenMenu: (entry: LibraryEntry) => void;
}

export const ScoreCard = memo(function ScoreCard({
  entry,
  onOpenMenu,
}: ScoreCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirmDelete = useConfirmDelete();
  const tuning = findTuning(useAppSelector(selectTunings), entry.tuningId);
  const date = isToday(entry.updatedAt)
    ? t("library.today", { time: format(entry.updatedAt, "HH:mm") })
    : format(entry.updatedAt, "d MMM yyyy");
  const isLongPress = useRef(false);

  function handleLongPress(): void {
    isLongPress.current = true;
    onOpenMenu(entry);
  }

  /** A browser would turn the lifted finger into a click on the menu that has just opened. */
  function handleTouchEnd(event: GestureResponderEvent): void {
    if (isLongPress.current && event.cancelable) event.preventDefault();
  }

  return (
    <SwipeToDelete onDelete={() => void confirmDelete(entry)}>
      <Card style={styles.card}>
        <Touchable
          onPress={() => navigation.navigate("Editor", { scoreId: entry.id })}
          onLongPress={handleLongPress}
          onPressIn={() => (isLongPress.current = false)}
          onTouchEnd={handleTouchEnd}
          style={styles.summary}
        >
          <AppText variant="cardTitle" numberOfLines={1}>
            {entry.title}
          </AppText>
          <AppText variant="description" color="textSecondary" numberOfLines={2}>
            {t("library.details", { tuning: tuning.name, date })}
          </AppText>
        </Touchable>
        <IconButton
          icon={Ellipsis}
          variant="plain"
          label={t("library.actions", { title: entry.title })}
          onPress={() => onOpenMenu(entry)}
        />
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0, paddingRight: 4 },
  summary: { flex: 1, gap: 2, paddingVertical: 14, paddingLeft: SPACING.card },
});
