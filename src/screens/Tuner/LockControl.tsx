import LockOpen from "lucide-react-native/icons/lock-open";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { ControlRow } from "@/components/ui/ControlRow";
import { useTranslation } from "@/hooks/useTranslation";
import { MIN_TARGET_SIZE } from "@/themes";

interface LockControlProps {
  lockedString: number | null;
  onChange: (lockedString: null) => void;
}

/** Explains locking, or offers the way back to choosing the string automatically. */
export const LockControl = memo(function LockControl(props: LockControlProps): ReactElement {
  const { lockedString, onChange } = props;
  const { t } = useTranslation();
  return (
    <ControlRow style={styles.row}>
      <AppText variant="description" color="textSecondary" centered>
        {lockedString === null
          ? t("tuner.autoHint")
          : t("tuner.lockedHint", { string: lockedString })}
      </AppText>
      {lockedString !== null && (
        <CapsuleButton icon={LockOpen} label={t("tuner.unlock")} onPress={() => onChange(null)} />
      )}
    </ControlRow>
  );
});

const styles = StyleSheet.create({
  row: { alignContent: "center", minHeight: MIN_TARGET_SIZE, marginTop: 4 },
});
