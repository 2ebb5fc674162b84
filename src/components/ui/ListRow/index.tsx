import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconComponent } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";

interface ListRowProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  /** The current choice of a row that opens a picker. */
  value?: string;
  onPress?: () => void;
  selected?: boolean;
  isDestructive?: boolean;
  /** A trailing control or badge, shown in place of the chevron. */
  children?: ReactNode;
}

/** A settings-style row. A trailing control that does not fit moves under the label. */
export function ListRow(props: ListRowProps): ReactElement {
  const { label, description, icon, value, onPress, selected, isDestructive, children } = props;
  const color = isDestructive ? "dangerText" : "text";
  const hasChevron = onPress && children === undefined && !isDestructive;
  const content = (
    <>
      {icon && <Icon icon={icon} size={20} color={color} />}
      <View style={styles.text}>
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="description" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {children}
      {hasChevron && <Icon icon={ChevronRight} size={16} color="textSecondary" />}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} selected={selected} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, styles.wrapping]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: 10,
    rowGap: 6,
    minHeight: 56,
    paddingVertical: 8,
  },
  wrapping: { flexWrap: "wrap", alignContent: "center", justifyContent: "flex-end" },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 84, gap: 1 },
  value: { maxWidth: "45%" },
});
