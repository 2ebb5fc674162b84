import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { getCellHeightToFit } from "@/components/FlatNeck/layout";
import { KeyPicker } from "@/components/KeyPicker";
import { PlayButton } from "@/components/NeckControls/PlayButton";
import { ShapeStepper } from "@/components/NeckControls/ShapeStepper";
import { SceneNeck } from "@/components/SceneNeck";
import { AppText } from "@/components/ui/AppText";
import { ControlRow } from "@/components/ui/ControlRow";
import { Screen } from "@/components/ui/Screen";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useKeepScreenAwake } from "@/hooks/useKeepScreenAwake";
import { useModeScene } from "@/hooks/useModeScene";
import { useNeckView } from "@/hooks/useNeckView";
import { useTranslation } from "@/hooks/useTranslation";
import { findPattern } from "@/lib/theory/patterns";
import { getKeyMode } from "@/lib/theory/spelling";
import { resolveLayers } from "@/lib/trainer/layers";
import { LAYER_COLORS, RADII, SPACING } from "@/themes";
import { useLandscapeLock } from "./useLandscapeLock";

export default function NeckLandscapeScreen(): ReactElement {
  const { t } = useTranslation();
  const { view, instrument, updateView } = useNeckView();
  const { scene, playback } = useModeScene("neck-landscape");
  const bottomInset = useBottomInset();
  const [stageHeight, setStageHeight] = useState(0);
  const layers = useMemo(() => resolveLayers(view, instrument), [view, instrument]);
  useLandscapeLock();
  useKeepScreenAwake();

  function getTitle(): string {
    if (view.mode === "scales") return findPattern(view.patternId).name;
    if (view.mode === "intervals") return findPattern(view.intervalId).name;
    if (view.mode === "caged" && !scene.series) return t("fretboard.caged.unsupportedTitle");
    return t(`fretboard.modes.${view.mode}`);
  }

  const headerActions = (
    <>
      <KeyPicker
        tonic={scene.key.root}
        mode={getKeyMode(scene.key.intervals)}
        onChange={(tonic) => updateView({ tonic })}
      />
      <PlayButton playback={playback} steps={scene.steps} isIconOnly />
    </>
  );
  const captionedLayers = layers.filter((layer) => view.mode === "notes" && layer.isVisible);

  return (
    <Screen title={getTitle()} headerActions={headerActions} scrollable={false}>
      <ControlRow>
        {scene.series && <ShapeStepper series={scene.series} />}
        {captionedLayers.map(({ id, kind, color, title }) => (
          <View key={id} style={[styles.caption, { backgroundColor: LAYER_COLORS[color] }]}>
            <AppText variant="button" color="onLayer">
              {[t(`fretboard.layers.kinds.${kind}`), title].filter(Boolean).join(": ")}
            </AppText>
          </View>
        ))}
      </ControlRow>
      <View
        style={[styles.stage, { marginBottom: bottomInset }]}
        onLayout={({ nativeEvent }) => setStageHeight(nativeEvent.layout.height)}
      >
        <SceneNeck
          scene={scene}
          labelStyle={view.labelStyle}
          playback={playback}
          cellHeight={getCellHeightToFit(stageHeight, instrument.openPitches.length)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: 12, paddingVertical: 4, borderRadius: RADII.pill },
  stage: { flex: 1, justifyContent: "center", paddingHorizontal: SPACING.page },
});
