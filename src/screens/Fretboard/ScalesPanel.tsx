import { memo, type ReactElement } from "react";
import { PatternPicker } from "@/components/NeckControls/PatternPicker";
import { PatternSummary } from "@/components/NeckControls/PatternSummary";
import { ShapeStepper } from "@/components/NeckControls/ShapeStepper";
import { Card } from "@/components/ui/Card";
import { ControlRow } from "@/components/ui/ControlRow";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useNeckView } from "@/hooks/useNeckView";
import { useTranslation } from "@/hooks/useTranslation";
import { findPattern, formatPatternName } from "@/lib/theory/patterns";
import { getScaleLayout, listScaleLayouts, type ModeScene } from "@/lib/trainer/modeScenes";

export const ScalesPanel = memo(function ScalesPanel({
  scene,
}: {
  scene: ModeScene;
}): ReactElement {
  const { t } = useTranslation();
  const { view, updateView } = useNeckView();
  const pattern = findPattern(view.patternId);
  return (
    <>
      <ControlRow>
        <PatternPicker />
        {scene.series && <ShapeStepper series={scene.series} />}
      </ControlRow>
      <ControlRow>
        <SegmentedControl
          label={t("fretboard.layout")}
          options={listScaleLayouts(pattern.id).map((value) => ({
            value,
            label: t(`fretboard.layouts.${value}`),
          }))}
          value={getScaleLayout(view)}
          onChange={(scaleLayout) => updateView({ scaleLayout, fingeringIndex: 0 })}
          segmentWidth={104}
        />
      </ControlRow>
      <Card>
        <PatternSummary
          title={formatPatternName(scene.key.root, pattern)}
          noteSet={scene.key}
          description={pattern.description}
        />
      </Card>
    </>
  );
});
