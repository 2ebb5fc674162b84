import AudioLines from "lucide-react-native/icons/audio-lines";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Metronome from "lucide-react-native/icons/metronome";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactElement } from "react";
import { ProBadge } from "@/components/ProBadge";
import { AppText } from "@/components/ui/AppText";
import { Grid } from "@/components/ui/Grid";
import { HubTile } from "@/components/ui/HubTile";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";
import { LESSONS } from "@/lib/course/catalogue";
import { countCompletedLessons } from "@/lib/course/courseProgress";
import { useAppSelector } from "@/store/hooks";
import { selectCourseProgress } from "@/store/practice/selectors";

function TileSummary({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" centered>
      {text}
    </AppText>
  );
}

export function ToolTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const completed = countCompletedLessons(LESSONS, useAppSelector(selectCourseProgress));
  return (
    <Grid columnCount={2}>
      <HubTile
        icon={GraduationCap}
        title={t("practice.tiles.course.title")}
        onPress={() => navigation.navigate("Course")}
      >
        <TileSummary text={t("course.completedCount", { completed, total: LESSONS.length })} />
      </HubTile>
      <HubTile
        icon={Dumbbell}
        title={t("practice.tiles.drills.title")}
        onPress={() => navigation.navigate("Drills")}
      >
        <TileSummary text={t("practice.tiles.drills.summary")} />
      </HubTile>
      <HubTile
        icon={Metronome}
        title={t("practice.tiles.metronome.title")}
        onPress={() => navigation.navigate("Metronome")}
      >
        <TileSummary text={t("practice.tiles.metronome.summary")} />
      </HubTile>
      <HubTile
        icon={AudioLines}
        title={t("practice.tiles.stems.title")}
        onPress={() => navigation.navigate("StemResults")}
      >
        <ProBadge toolId="stemRemover" />
      </HubTile>
      <HubTile
        icon={NotebookPen}
        title={t("practice.tiles.journal.title")}
        onPress={() => navigation.navigate("Journal")}
      >
        <TileSummary text={t("practice.tiles.journal.summary")} />
      </HubTile>
    </Grid>
  );
}
