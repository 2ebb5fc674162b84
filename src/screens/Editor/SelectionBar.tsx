import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { useTranslation } from "@/hooks/useTranslation";
import { useAppSelector } from "@/store/hooks";
import { createStyles, SPACING } from "@/themes";

/** Says what taps and keys do while there is a selection, and offers the way out. */
export function SelectionBar({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelecting = useAppSelector((state) => state.editor.isSelecting);
  return (
    <View style={styles.bar}>
      <AppText variant="description" numberOfLines={2} style={styles.message}>
        {t(isSelecting ? "editor.selectingHint" : "editor.selectionHint")}
      </AppText>
      <IconButton icon={X} variant="plain" label={t("editor.clearSelection")} onPress={onClear} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.page,
    paddingRight: 4,
    backgroundColor: colors.recessed,
  },
  message: { flex: 1 },
}));
