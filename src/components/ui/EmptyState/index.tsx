import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ControlRow } from "@/components/ui/ControlRow";
import { Icon, type IconComponent } from "@/components/ui/Icon";
import { createStyles } from "@/themes";

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Icon icon={icon} size={28} />
      </View>
      <AppText variant="title" centered>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" centered style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children ? <ControlRow style={styles.actions}>{children}</ControlRow> : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8, padding: 20 },
  circle: { marginBottom: 6, padding: 18, borderRadius: 32, backgroundColor: colors.recessed },
  message: { maxWidth: 340 },
  actions: { marginTop: 10 },
}));
