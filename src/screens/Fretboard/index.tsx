import Maximize2 from "lucide-react-native/icons/maximize-2";
import { type ReactElement, useState } from "react";
import { LabelStyleControl } from "@/components/NeckControls/LabelStyleControl";
import { PlayButton } from "@/components/NeckControls/PlayButton";
import { SceneNeck } from "@/components/SceneNeck";
import { ControlRow } from "@/components/ui/ControlRow";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useLayout } from "@/hooks/useLayout";
import { useModeScene } from "@/hooks/useModeScene";
import { useNeckView } from "@/hooks/useNeckView";
import { usePluck } from "@/hooks/usePluck";
import { useTranslation } from "@/hooks/useTranslation";
import type { NeckPosition } from "@/lib/instrument/geometry";
import type { ModeScene } from "@/lib/trainer/modeScenes";
import { SLOW_NOTE_SEC } from "@/lib/trainer/playbackSteps";
import { CagedPanel } from "./CagedPanel";
import { EarPanel } from "./EarPanel";
import { IntervalsPanel } from "./IntervalsPanel";
import { LayersPanel } from "./LayersPanel";
import { NeckPickers } from "./NeckPickers";
import { ScalesPanel } from "./ScalesPanel";
import { TrainerLinks } from "./TrainerLinks";

const TABLET_CELL_HEIGHT = 54;

export default function FretboardScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasTwoColumns, isShort } = useLayout();
  const { view, instrument } = useNeckView();
  const { scene, playback } = useModeScene("fretboard");
  const pluckPositions = usePluck(instrument);
  const [lastTap, setLastTap] = useState<{ scene: ModeScene; position: NeckPosition }>();
  const tappedPosition = lastTap?.scene === scene ? lastTap.position : undefined;

  function soundPosition(position: NeckPosition): void {
    const positions = scene.reference ? [scene.reference, position] : [position];
    void pluckPositions(positions, SLOW_NOTE_SEC);
    setLastTap({ scene, position });
  }

  const controls = (
    <>
      <ControlRow>
        <LabelStyleControl />
        <PlayButton playback={playback} steps={scene.steps} />
        <IconButton
          icon={Maximize2}
          label={t("fretboard.landscape")}
          onPress={() => navigation.navigate("NeckLandscape")}
        />
      </ControlRow>
      {view.mode === "notes" && <LayersPanel sceneKey={scene.key} />}
      {view.mode === "intervals" && <IntervalsPanel scene={scene} />}
      {view.mode === "scales" && <ScalesPanel scene={scene} />}
      {view.mode === "caged" && <CagedPanel scene={scene} />}
      {scene.reference && (
        <EarPanel
          sceneKey={scene.key}
          reference={scene.reference}
          tappedPosition={tappedPosition}
        />
      )}
    </>
  );

  return (
    <Screen title={t("navigation.Fretboard")} wide>
      <NeckPickers scene={scene} />
      <SceneNeck
        scene={scene}
        labelStyle={view.labelStyle}
        playback={playback}
        cellHeight={hasTwoColumns && !isShort ? TABLET_CELL_HEIGHT : undefined}
        selectedPosition={tappedPosition}
        onPressPosition={soundPosition}
      />
      <TwoColumns first={controls} second={<TrainerLinks />} />
    </Screen>
  );
}
