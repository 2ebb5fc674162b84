import { useIsFocused } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { useTranslation } from "@/hooks/useTranslation";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { setLoadStatus } from "@/store/persistence/storageStatusSlice";
import { SPACING } from "@/themes";

/** Tells of a failed save or load, on whichever screen is in front. */
export const StorageNotice = memo(function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { hasSaveFailed, loadStatus } = useAppSelector((state) => state.storageStatus);
  if (!isFocused || (!hasSaveFailed && loadStatus === "loaded")) return null;

  return (
    <View style={styles.notices}>
      {hasSaveFailed && <Notice isError message={t("storage.saveFailed")} />}
      {loadStatus !== "loaded" && (
        <Notice isError message={t(`storage.${loadStatus}`)}>
          <IconButton
            icon={X}
            variant="plain"
            label={t("common.dismiss")}
            onPress={() => dispatch(setLoadStatus("loaded"))}
          />
        </Notice>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  notices: {
    gap: SPACING.controlGap,
    paddingHorizontal: SPACING.page,
    paddingBottom: SPACING.controlGap,
  },
});
