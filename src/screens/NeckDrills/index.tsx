import Steps from "lucide-react-native/icons/chart-no-axes-column-increasing";
import Ear from "lucide-react-native/icons/ear";
import MoveHorizontal from "lucide-react-native/icons/move-horizontal";
import Music from "lucide-react-native/icons/music";
import Shapes from "lucide-react-native/icons/shapes";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { Fragment, type ReactElement, useState } from "react";
import { KeyPicker } from "@/components/KeyPicker";
import { KeyModeControl } from "@/components/KeyPicker/KeyModeControl";
import { FretWindowPicker } from "@/components/NeckControls/FretWindowPicker";
import { PatternPicker } from "@/components/NeckControls/PatternPicker";
import { ControlRow } from "@/components/ui/ControlRow";
import { Grid } from "@/components/ui/Grid";
import { HubCard } from "@/components/ui/HubCard";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useLayout } from "@/hooks/useLayout";
import { useNeckView } from "@/hooks/useNeckView";
import { useTranslation } from "@/hooks/useTranslation";
import { DRILL_MODES, type DrillId, listModeDrills } from "@/lib/trainer/drills";
import { getViewKey, TRAINER_MODES } from "@/lib/trainer/neckView";
import { CATEGORY_COLORS } from "@/themes";
import { DrillLevel } from "./DrillLevel";
import { NoteOptionsSheet } from "./NoteOptionsSheet";

const MODE_APPEARANCES = {
  notes: { icon: Music, tintColor: CATEGORY_COLORS.notes },
  intervals: { icon: MoveHorizontal, tintColor: CATEGORY_COLORS.intervals },
  scales: { icon: Steps, tintColor: CATEGORY_COLORS.scales },
  caged: { icon: Shapes, tintColor: CATEGORY_COLORS.chords },
  ear: { icon: Ear, tintColor: CATEGORY_COLORS.harmony },
};

export default function NeckDrillsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasTwoColumns } = useLayout();
  const { view, updateView } = useNeckView();
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  const modes = [view.mode, ...TRAINER_MODES.filter((mode) => mode !== view.mode)];

  function renderDrill(drillId: DrillId): ReactElement {
    return (
      <HubCard
        key={drillId}
        {...MODE_APPEARANCES[DRILL_MODES[drillId]]}
        title={t(`fretboard.drills.${drillId}.title`)}
        description={t(`fretboard.drills.${drillId}.description`)}
        onPress={() => navigation.navigate("NeckDrill", { drillId })}
      >
        <DrillLevel drillId={drillId} />
      </HubCard>
    );
  }

  const optionsButton = (
    <IconButton
      icon={SlidersHorizontal}
      label={t("fretboard.drillList.options")}
      variant={view.naturalNotesOnly || view.excludedStrings.length > 0 ? "solid" : "glass"}
      onPress={() => setIsOptionsOpen(true)}
    />
  );

  return (
    <Screen title={t("fretboard.drillList.title")} headerActions={optionsButton} wide>
      <ControlRow>
        <KeyPicker
          tonic={getViewKey(view).root}
          mode={view.keyMode}
          onChange={(tonic) => updateView({ tonic })}
        />
        <KeyModeControl mode={view.keyMode} onChange={(keyMode) => updateView({ keyMode })} />
        <FretWindowPicker
          fretWindow={view.fretWindow}
          onChange={(fretWindow) => updateView({ fretWindow })}
        />
        <PatternPicker />
      </ControlRow>
      {modes.map((mode) => (
        <Fragment key={mode}>
          <SectionHeading title={t(`fretboard.modes.${mode}`)} />
          <Grid columnCount={hasTwoColumns ? 2 : 1}>{listModeDrills(mode).map(renderDrill)}</Grid>
        </Fragment>
      ))}
      <NoteOptionsSheet visible={isOptionsOpen} onClose={() => setIsOptionsOpen(false)} />
    </Screen>
  );
}
