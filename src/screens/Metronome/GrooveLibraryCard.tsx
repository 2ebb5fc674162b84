import Drum from "lucide-react-native/icons/drum";
import type { ReactElement } from "react";
import { ProBadge } from "@/components/ProBadge";
import { HubCard } from "@/components/ui/HubCard";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";
import { GROOVES } from "@/lib/backing/grooves";
import { CATEGORY_COLORS } from "@/themes";

export function GrooveLibraryCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <HubCard
      icon={Drum}
      tintColor={CATEGORY_COLORS.chords}
      title={t("metronome.library.title")}
      description={t("metronome.library.description", { count: GROOVES.length })}
      onPress={() => navigation.navigate("GrooveLibrary")}
    >
      <ProBadge toolId="grooveLibrary" />
    </HubCard>
  );
}
