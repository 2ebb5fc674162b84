import type { ReactElement } from "react";
import { KeyModeControl } from "@/components/KeyPicker/KeyModeControl";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ControlRow } from "@/components/ui/ControlRow";
import { useNeckView } from "@/hooks/useNeckView";
import { useSetting } from "@/hooks/useSetting";
import { useTranslation } from "@/hooks/useTranslation";
import { type NeckPosition, getPitchAt } from "@/lib/instrument/geometry";
import { getPitchClass } from "@/lib/instrument/pitch";
import { splitCompoundInterval } from "@/lib/theory/patterns";
import { createNoteLabels, type NoteSet } from "@/lib/theory/spelling";

interface EarPanelProps {
  sceneKey: NoteSet;
  reference: NeckPosition;
  tappedPosition: NeckPosition | undefined;
}

export function EarPanel({ sceneKey, reference, tappedPosition }: EarPanelProps): ReactElement {
  const { t } = useTranslation();
  const { view, instrument, updateView } = useNeckView();
  const noteLabels = createNoteLabels(sceneKey, useSetting("accidentalStyle"));
  const referencePitch = getPitchAt(instrument, reference);
  const tappedPitch = getPitchAt(instrument, tappedPosition ?? reference);

  function describeTap(): { title: string; description: string } {
    const names = {
      reference: noteLabels[getPitchClass(referencePitch)],
      note: noteLabels[getPitchClass(tappedPitch)],
    };
    if (tappedPitch === referencePitch) {
      return { title: t("fretboard.ear.title", names), description: t("fretboard.ear.hint") };
    }
    const { interval, octaveCount } = splitCompoundInterval(Math.abs(tappedPitch - referencePitch));
    const direction = tappedPitch > referencePitch ? "above" : "below";
    const distance = t("fretboard.ear.distance", {
      interval: interval.name.toLowerCase(),
      count: octaveCount,
    });
    return {
      title: t(`fretboard.ear.${direction}`, { ...names, distance }),
      description: interval.description,
    };
  }

  const { title, description } = describeTap();
  return (
    <>
      <Card aria-live="polite">
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="description" color="textSecondary">
          {description}
        </AppText>
      </Card>
      <ControlRow>
        <KeyModeControl mode={view.keyMode} onChange={(keyMode) => updateView({ keyMode })} />
      </ControlRow>
    </>
  );
}
