import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon, type IconComponent } from "@/components/ui/Icon";
import { applyOpacity } from "@/themes";

interface HubCardProps {
  icon: IconComponent;
  /** One of CATEGORY_COLORS. */
  tintColor: string;
  title: string;
  description: string;
  onPress: () => void;
  /** Shown under the description, such as a badge. */
  children?: ReactNode;
}

/** A full-width card that opens a drill or tool. */
export function HubCard({
  icon,
  tintColor,
  title,
  description,
  onPress,
  children,
}: HubCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={[styles.circle, { backgroundColor: applyOpacity(tintColor, 0.2) }]}>
        <Icon icon={icon} />
      </View>
      <View style={styles.text}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="description" color="textSecondary">
          {description}
        </AppText>
        {children}
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 14 },
  circle: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { flex: 1, alignItems: "flex-start", gap: 3 },
});
