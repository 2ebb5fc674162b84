import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useTranslation } from "@/hooks/useTranslation";

interface JobProgressCardProps {
  title: string;
  fraction: number;
  /** Shown after the percentage, such as the time left. */
  detail?: string;
  onCancel: () => void;
}

/** The view of a job that `useLongJob` runs. */
export function JobProgressCard({
  title,
  fraction,
  detail,
  onCancel,
}: JobProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const percentText = t("common.percent", { value: Math.round(fraction * 100) });
  return (
    <Card style={styles.card}>
      <AppText variant="title" centered>
        {title}
      </AppText>
      <ProgressBar label={title} fraction={fraction} />
      <AppText variant="description" color="textSecondary" centered>
        {detail ? `${percentText} · ${detail}` : percentText}
      </AppText>
      <CapsuleButton label={t("common.cancel")} onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 12 },
});
