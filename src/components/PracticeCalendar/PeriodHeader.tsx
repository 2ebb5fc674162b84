import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { useFormatDuration } from "@/hooks/useFormatDuration";

interface PeriodHeaderProps {
  title: string;
  totalMinutes: number;
  previousLabel: string;
  nextLabel: string;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
}

/** The name and total of a month or week, between buttons for the adjacent ones. */
export function PeriodHeader(props: PeriodHeaderProps): ReactElement {
  const { title, totalMinutes, previousLabel, nextLabel, hasNext, onStep } = props;
  const formatDuration = useFormatDuration();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label={previousLabel} onPress={() => onStep(-1)} />
      <View accessible aria-live="polite" style={styles.text}>
        <AppText variant="cardTitle" centered>
          {title}
        </AppText>
        <AppText variant="description" color="textSecondary" centered>
          {formatDuration(totalMinutes)}
        </AppText>
      </View>
      <IconButton
        icon={ChevronRight}
        label={nextLabel}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
});
