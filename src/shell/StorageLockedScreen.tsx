import AppWindow from "lucide-react-native/icons/app-window";
import type { ReactElement } from "react";
import { View } from "react-native";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { useTranslation } from "@/hooks/useTranslation";
import { createStyles } from "@/themes";

interface StorageLockedScreenProps {
  hasTakeoverFailed: boolean;
  onTakeOver: () => void;
}

export function StorageLockedScreen({
  hasTakeoverFailed,
  onTakeOver,
}: StorageLockedScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = t(hasTakeoverFailed ? "storage.takeoverFailed" : "storage.otherTabMessage");
  return (
    <View style={styles.screen}>
      <EmptyState icon={AppWindow} title={t("storage.otherTabTitle")} message={message}>
        <CapsuleButton variant="primary" label={t("storage.useHere")} onPress={onTakeOver} />
      </EmptyState>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
