import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Settings from "lucide-react-native/icons/settings";
import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { useTranslation } from "@/hooks/useTranslation";
import { HEADER_HEIGHT } from "@/themes";

interface HeaderProps {
  title: string;
  isHomeTab: boolean;
  actions: ReactNode;
}

export const Header = memo(function Header({
  title,
  isHomeTab,
  actions,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {!isHomeTab && (
        <IconButton
          icon={ChevronLeft}
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
      )}
      <AppText
        role="heading"
        aria-level={1}
        variant={isHomeTab ? "pageTitle" : "title"}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
      {isHomeTab && (
        <IconButton
          icon={Settings}
          label={t("settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: 12,
  },
  title: { flex: 1, marginHorizontal: 4 },
});
