import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { Route } from "@react-navigation/native";
import FileMusic from "lucide-react-native/icons/file-music";
import Gauge from "lucide-react-native/icons/gauge";
import Grid3x3 from "lucide-react-native/icons/grid-3x3";
import Guitar from "lucide-react-native/icons/guitar";
import Target from "lucide-react-native/icons/target";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { SessionTimerPill } from "@/components/SessionTimerPill";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconComponent } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useLayout } from "@/hooks/useLayout";
import { useTranslation } from "@/hooks/useTranslation";
import type { HomeTabName } from "@/navigation/types";
import { createStyles, FONTS, MIN_TARGET_SIZE, RADII, SHADOWS } from "@/themes";
import { PlaybackPill } from "./PlaybackPill";
import { usePreloadTabs } from "./usePreloadTabs";

const TAB_ICONS: Record<HomeTabName, IconComponent> = {
  Chords: Guitar,
  Fretboard: Grid3x3,
  Tabs: FileMusic,
  Tuner: Gauge,
  Practice: Target,
};

interface TabButtonProps extends Pick<BottomTabBarProps, "navigation"> {
  route: Route<string>;
  isActive: boolean;
}

const TabButton = memo(function TabButton({
  route,
  isActive,
  navigation,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort } = useLayout();
  const tabName = route.name as HomeTabName;
  const color = isActive ? "text" : "textSecondary";
  return (
    <Touchable
      key={route.key}
      role="tab"
      aria-selected={isActive}
      haptic="tick"
      onPress={() => navigation.navigate(route.name, route.params)}
      style={[styles.tab, isShort && styles.compactTab, isActive && styles.activeTab]}
    >
      <Icon icon={TAB_ICONS[tabName]} size={isShort ? 20 : 24} color={color} />
      <AppText color={color} numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.label}>
        {t(`navigation.${tabName}`)}
      </AppText>
    </Touchable>
  );
});

interface FloatingTabBarProps extends BottomTabBarProps {
  onHeightChange: (height: number) => void;
}

export function FloatingTabBar({
  state,
  navigation,
  insets,
  onHeightChange,
}: FloatingTabBarProps): ReactElement {
  const styles = useStyles();
  usePreloadTabs({ state, navigation });

  return (
    <View
      style={[styles.anchor, { paddingBottom: Math.max(insets.bottom, 8) }]}
      onLayout={({ nativeEvent }) => {
        // A browser reports no height while another screen covers the tabs.
        if (nativeEvent.layout.height > 0) onHeightChange(nativeEvent.layout.height);
      }}
    >
      <View style={styles.pills}>
        <SessionTimerPill />
        <PlaybackPill />
      </View>
      <View role="tablist" style={styles.capsule}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            route={route}
            isActive={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  anchor: {
    position: "absolute",
    left: 10,
    right: 10,
    bottom: 0,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  pills: { flexDirection: "row", gap: 8, maxWidth: "100%", pointerEvents: "box-none" },
  capsule: {
    flexDirection: "row",
    width: "100%",
    maxWidth: 520,
    padding: 4,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.tabBar,
    boxShadow: SHADOWS.floating,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minHeight: 52,
    borderRadius: RADII.pill,
  },
  compactTab: { flexDirection: "row", gap: 6, minHeight: MIN_TARGET_SIZE },
  activeTab: { backgroundColor: colors.resting },
  label: { fontFamily: FONTS.semibold, fontSize: 10, lineHeight: 13 },
}));
