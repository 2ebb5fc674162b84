import BookOpen from "lucide-react-native/icons/book-open";
import Target from "lucide-react-native/icons/target";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { memo, type ReactElement } from "react";
import { Grid } from "@/components/ui/Grid";
import { HubCard } from "@/components/ui/HubCard";
import { HubTile } from "@/components/ui/HubTile";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useLayout } from "@/hooks/useLayout";
import { useTranslation } from "@/hooks/useTranslation";
import { CATEGORY_COLORS } from "@/themes";

const LINKS = [
  { name: "drills", route: "NeckDrills", icon: Target, tintColor: CATEGORY_COLORS.notes },
  { name: "theory", route: "Theory", icon: BookOpen, tintColor: CATEGORY_COLORS.chords },
  { name: "progress", route: "NeckProgress", icon: TrendingUp, tintColor: CATEGORY_COLORS.scales },
] as const;

export const TrainerLinks = memo(function TrainerLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasTwoColumns } = useLayout();
  return (
    <Grid columnCount={hasTwoColumns ? 1 : LINKS.length}>
      {LINKS.map(({ name, route, icon, tintColor }) => {
        const title = t(`fretboard.links.${name}`);
        const linkProps = { icon, title, onPress: () => navigation.navigate(route) };
        const description = t(`fretboard.links.${name}Description`);
        return hasTwoColumns ? (
          <HubCard key={name} {...linkProps} tintColor={tintColor} description={description} />
        ) : (
          <HubTile key={name} {...linkProps} />
        );
      })}
    </Grid>
  );
});
