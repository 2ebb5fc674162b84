import { memo, type ReactElement } from "react";
import { KeyModeControl } from "@/components/KeyPicker/KeyModeControl";
import { CagedTuningNotice } from "@/components/NeckControls/CagedTuningNotice";
import { ShapeStepper } from "@/components/NeckControls/ShapeStepper";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ControlRow } from "@/components/ui/ControlRow";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useNeckView } from "@/hooks/useNeckView";
import { useTranslation } from "@/hooks/useTranslation";
import { formatTriadName, listCagedShapes, listSharedPositions } from "@/lib/theory/caged";
import type { ModeScene } from "@/lib/trainer/modeScenes";

export const CagedPanel = memo(function CagedPanel({ scene }: { scene: ModeScene }): ReactElement {
  const { t } = useTranslation();
  const { view, instrument, updateView } = useNeckView();
  const { key, series } = scene;
  if (!series) return <CagedTuningNotice />;

  const [shape, nextShape] = listCagedShapes(instrument, key.root, view.keyMode).slice(
    series.index,
  );
  const sharedStrings = listSharedPositions(shape, nextShape).map(({ string }) => string);
  const chord = formatTriadName(key.root, view.keyMode);
  return (
    <>
      <ControlRow>
        <KeyModeControl mode={view.keyMode} onChange={(keyMode) => updateView({ keyMode })} />
        <ShapeStepper series={series} />
      </ControlRow>
      <Card>
        <AppText variant="cardTitle">
          {t("fretboard.caged.title", { chord, shape: shape.name })}
        </AppText>
        <AppText variant="description" color="textSecondary">
          {shape.description}
        </AppText>
        <AppText variant="description" color="textSecondary">
          {t("fretboard.caged.link", {
            count: sharedStrings.length,
            strings: sharedStrings.join(", "),
            nextShape: nextShape.name,
          })}
        </AppText>
        <SwitchRow
          label={t("fretboard.caged.showScale")}
          value={view.showsCagedScale}
          onChange={(showsCagedScale) => updateView({ showsCagedScale })}
        />
      </Card>
    </>
  );
});
