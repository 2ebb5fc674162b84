import Guitar from "lucide-react-native/icons/guitar";
import { memo, type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyPicker } from "@/components/KeyPicker";
import { FretWindowPicker } from "@/components/NeckControls/FretWindowPicker";
import { ModePicker } from "@/components/NeckControls/ModePicker";
import { TuningSheet } from "@/components/TuningSheet";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { ControlRow } from "@/components/ui/ControlRow";
import { IconButton } from "@/components/ui/IconButton";
import { useLayout } from "@/hooks/useLayout";
import { useNeckView } from "@/hooks/useNeckView";
import { useTranslation } from "@/hooks/useTranslation";
import type { FretWindow } from "@/lib/theory/positions";
import { getKeyMode } from "@/lib/theory/spelling";
import { findNearestShapeIndex, type ModeScene } from "@/lib/trainer/modeScenes";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { updateSettings } from "@/store/settings/settingsSlice";
import { selectDefaultTuning } from "@/store/tunings/selectors";
import { SPACING } from "@/themes";

const TUNING_NAME_MIN_WIDTH = 370;

/** The mode, key, position and tuning above the neck. */
export const NeckPickers = memo(function NeckPickers({
  scene,
}: {
  scene: ModeScene;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { width, hasTwoColumns } = useLayout();
  const { view, updateView } = useNeckView();
  const tuning = useAppSelector(selectDefaultTuning);
  const [isTuningOpen, setIsTuningOpen] = useState(false);
  const { series } = scene;
  const tuningLabel = t("fretboard.tuning", { name: tuning.name });
  const tuningButtonProps = { icon: Guitar, onPress: () => setIsTuningOpen(true) };

  function chooseFretWindow(fretWindow: FretWindow): void {
    const nearestShape = series && {
      [series.indexField]: findNearestShapeIndex(series, fretWindow),
    };
    updateView({ fretWindow, ...nearestShape });
  }

  return (
    <View style={[styles.pickers, hasTwoColumns && styles.wide]}>
      <ModePicker mode={view.mode} onChange={(mode) => updateView({ mode })} />
      <ControlRow>
        <KeyPicker
          tonic={scene.key.root}
          mode={getKeyMode(scene.key.intervals)}
          onChange={(tonic) => updateView({ tonic })}
        />
        <FretWindowPicker
          fretWindow={series?.fretSpans[series.index] ?? view.fretWindow}
          onChange={chooseFretWindow}
        />
        {width < TUNING_NAME_MIN_WIDTH ? (
          <IconButton {...tuningButtonProps} label={tuningLabel} />
        ) : (
          <CapsuleButton
            {...tuningButtonProps}
            label={tuning.name}
            aria-label={tuningLabel}
            style={styles.tuning}
          />
        )}
      </ControlRow>
      <TuningSheet
        visible={isTuningOpen}
        title={t("fretboard.tuningTitle")}
        selectedTuningId={tuning.id}
        onSelect={({ id }) => dispatch(updateSettings({ defaultTuningId: id }))}
        onClose={() => setIsTuningOpen(false)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  pickers: { gap: SPACING.controlGap },
  wide: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  tuning: { flexShrink: 1 },
});
