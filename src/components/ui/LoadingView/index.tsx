import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useTranslation } from "@/hooks/useTranslation";
import { useTheme } from "@/themes";

export function LoadingView(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={colors.textSecondary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: 24 },
});
