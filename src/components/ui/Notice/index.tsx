import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useIosAnnouncement } from "@/hooks/useIosAnnouncement";
import { createStyles, RADII } from "@/themes";

interface NoticeProps {
  message: string;
  isError?: boolean;
  /** A trailing button. */
  children?: ReactNode;
}

/** A message that stays on screen. */
export function Notice({ message, isError, children }: NoticeProps): ReactElement {
  const styles = useStyles();
  const color = isError ? "dangerText" : "text";
  useIosAnnouncement(isError ? message : null);
  return (
    <View
      role={isError ? "alert" : "status"}
      aria-live="polite"
      style={[styles.notice, isError && styles.error]}
    >
      <Icon icon={isError ? CircleAlert : Info} size={18} color={color} />
      <AppText variant="description" color={color} style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 12,
    borderRadius: RADII.row,
    backgroundColor: colors.recessed,
  },
  error: { backgroundColor: colors.dangerTint },
  message: { flex: 1 },
}));
