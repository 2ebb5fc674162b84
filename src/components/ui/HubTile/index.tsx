import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon, type IconComponent } from "@/components/ui/Icon";
import { RADII } from "@/themes";

interface HubTileProps {
  icon: IconComponent;
  title: string;
  onPress: () => void;
  /** Shown under the title, such as a badge. */
  children?: ReactNode;
}

/** A tool's tile in a hub; place several in a Grid. */
export function HubTile({ icon, title, onPress, children }: HubTileProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Icon icon={icon} size={28} />
      <AppText variant="button" centered>
        {title}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 120,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.tile,
  },
});
