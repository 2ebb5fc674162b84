import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { useAppNavigation, useRouteParams } from "@/hooks/useAppNavigation";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useLayout } from "@/hooks/useLayout";
import { useStableCallback } from "@/hooks/useStableCallback";
import { useToday } from "@/hooks/useToday";
import { useTranslation } from "@/hooks/useTranslation";
import { type EpochDay, formatIsoDate, parseIsoDate } from "@/lib/journal/days";
import { SPACING } from "@/themes";
import { History } from "./History";
import { Overview } from "./Overview";

export default function JournalScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasTwoColumns } = useLayout();
  const paddingBottom = useBottomInset() + SPACING.cardGap;
  const today = useToday();
  const date = useRouteParams<"Journal">()?.date;
  const selectedDay = parseIsoDate(date, today);

  const openEntry = useStableCallback((sessionId?: string) =>
    navigation.navigate("JournalEntry", { sessionId, date }),
  );
  const toggleDay = (day: EpochDay): void =>
    navigation.setParams({ date: day === selectedDay ? undefined : formatIsoDate(day) });
  const overview = <Overview selectedDay={selectedDay} onPressDay={toggleDay} />;

  return (
    <Screen
      title={t("journal.title")}
      scrollable={false}
      headerActions={
        <IconButton icon={Plus} label={t("journal.entry.add")} onPress={() => openEntry()} />
      }
    >
      <View style={styles.columns}>
        {hasTwoColumns && (
          <View style={styles.column}>
            <ScrollView contentContainerStyle={[styles.overview, { paddingBottom }]}>
              {overview}
            </ScrollView>
          </View>
        )}
        <View style={styles.column}>
          <History
            today={today}
            selectedDay={selectedDay}
            header={!hasTwoColumns && overview}
            onShowAll={() => navigation.setParams({ date: undefined })}
            onOpenEntry={openEntry}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  column: { flex: 1 },
  overview: { gap: SPACING.page, paddingHorizontal: SPACING.page, paddingTop: 4 },
});
