import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { JobProgressCard } from "@/components/ui/JobProgressCard";
import { useTranslation } from "@/hooks/useTranslation";
import type { ActiveTask } from "./useStemTask";

/** Before this, loading the model dominates the elapsed time and the estimate is far too long. */
const MIN_ESTIMATE_ELAPSED_SEC = 3;
const MAX_DISPLAYED_SECONDS = 90;

interface TaskProgressProps {
  task: ActiveTask;
  onCancel: () => void;
}

export function TaskProgress({ task, onCancel }: TaskProgressProps): ReactElement {
  const { t } = useTranslation();
  const { name, fraction, elapsedSec } = task;

  function formatTimeLeft(): string | undefined {
    if (fraction === 0 || elapsedSec < MIN_ESTIMATE_ELAPSED_SEC) return undefined;
    const remainingSec = (elapsedSec * (1 - fraction)) / fraction;
    return remainingSec > MAX_DISPLAYED_SECONDS
      ? t("stems.tool.minutesLeft", { count: Math.round(remainingSec / 60) })
      : t("stems.tool.secondsLeft", { count: Math.ceil(remainingSec) });
  }

  return (
    <View style={styles.container}>
      <JobProgressCard
        title={t(`stems.tool.tasks.${name}`)}
        fraction={fraction}
        detail={formatTimeLeft()}
        onCancel={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "center" },
});
