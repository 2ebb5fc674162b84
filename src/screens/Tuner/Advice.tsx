import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Check from "lucide-react-native/icons/check";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconComponent } from "@/components/ui/Icon";
import { useIosAnnouncement } from "@/hooks/useIosAnnouncement";
import { useLayout } from "@/hooks/useLayout";
import { useTranslation } from "@/hooks/useTranslation";
import { STATUS_COLORS, type TunerStatus } from "./tunerStatus";

const MIN_FONT_SIZE = 28;
const FONT_SIZE_TO_WINDOW_HEIGHT_RATIO = 0.04;

const STATUS_ICONS: Partial<Record<TunerStatus, IconComponent>> = {
  tuneUp: ArrowUp,
  tuneDown: ArrowDown,
  inTune: Check,
};

interface AdviceProps {
  status: TunerStatus;
  /** Names the target string; may be empty. */
  detail: string;
}

/** What to do next, in words. It changes rarely, so screen readers announce it. */
export const Advice = memo(function Advice({ status, detail }: AdviceProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useLayout();
  const fontSize = Math.max(MIN_FONT_SIZE, height * FONT_SIZE_TO_WINDOW_HEIGHT_RATIO);
  const icon = STATUS_ICONS[status];
  const statusText = t(`tuner.status.${status}`);

  useIosAnnouncement(status === "waiting" ? null : `${statusText}. ${detail}`);

  return (
    <View accessible role="status" aria-live="polite" testID="tuner-advice">
      <View style={styles.headline}>
        {icon && <Icon icon={icon} size={fontSize} color={STATUS_COLORS[status]} />}
        <AppText variant="headline" color={STATUS_COLORS[status]} style={{ fontSize }}>
          {statusText}
        </AppText>
      </View>
      <AppText variant="label" color="textSecondary" centered style={styles.detail}>
        {detail}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  headline: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  detail: { minHeight: 20 },
});
