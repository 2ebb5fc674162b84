import Blend from "lucide-react-native/icons/blend";
import Steps from "lucide-react-native/icons/chart-no-axes-column-increasing";
import KeyRound from "lucide-react-native/icons/key-round";
import ListMusic from "lucide-react-native/icons/list-music";
import MoveHorizontal from "lucide-react-native/icons/move-horizontal";
import Orbit from "lucide-react-native/icons/orbit";
import Search from "lucide-react-native/icons/search";
import Spline from "lucide-react-native/icons/spline";
import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Grid } from "@/components/ui/Grid";
import { HubTile } from "@/components/ui/HubTile";
import { Screen } from "@/components/ui/Screen";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useLayout } from "@/hooks/useLayout";
import { useTranslation } from "@/hooks/useTranslation";
import { PATTERN_CATEGORIES } from "@/lib/theory/patterns";

const CATEGORY_ICONS = {
  scales: Steps,
  modes: Blend,
  arpeggios: Spline,
  intervals: MoveHorizontal,
};

const TOOLS = [
  { name: "progressions", route: "Progressions", icon: ListMusic },
  { name: "keyChords", route: "KeyChords", icon: KeyRound },
  { name: "circle", route: "KeyCircle", icon: Orbit },
  { name: "scaleSearch", route: "ScaleSearch", icon: Search },
] as const;

export default function TheoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasTwoColumns } = useLayout();
  const tiles = [
    ...PATTERN_CATEGORIES.map((category) => ({
      name: category,
      icon: CATEGORY_ICONS[category],
      title: t(`theory.categories.${category}`),
      onPress: () => navigation.navigate("TheoryPatterns", { category }),
    })),
    ...TOOLS.map(({ name, route, icon }) => ({
      name,
      icon,
      title: t(`theory.${name}.title`),
      onPress: () => navigation.navigate(route),
    })),
  ];

  return (
    <Screen title={t("theory.title")} wide>
      <Grid columnCount={hasTwoColumns ? 4 : 2}>
        {tiles.map(({ name, ...tile }) => (
          <HubTile key={name} {...tile}>
            <AppText variant="caption" color="textSecondary" centered>
              {t(`theory.summaries.${name}`)}
            </AppText>
          </HubTile>
        ))}
      </Grid>
    </Screen>
  );
}
