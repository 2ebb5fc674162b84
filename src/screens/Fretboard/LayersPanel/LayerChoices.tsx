import type { ReactElement } from "react";
import { TonicChips } from "@/components/KeyPicker/TonicChips";
import { Chip } from "@/components/ui/Chip";
import { Grid } from "@/components/ui/Grid";
import { OptionList } from "@/components/ui/OptionList";
import { useTranslation } from "@/hooks/useTranslation";
import { ARPEGGIOS, SCALES_AND_MODES } from "@/lib/theory/patterns";
import { getKeyMode } from "@/lib/theory/spelling";
import type { ResolvedLayer } from "@/lib/trainer/layers";
import { COLOR_NAMES, type Layer, LAYER_KINDS } from "@/lib/trainer/neckView";
import { ColorSwatch } from "./ColorSwatch";

export type LayerPage = "kind" | "scale" | "quality" | "root" | "color";

interface LayerChoicesProps {
  page: LayerPage;
  layer: ResolvedLayer;
  onChange: (changes: Partial<Layer>) => void;
}

/** The content of a deeper page of the layer sheet. */
export function LayerChoices({ page, layer, onChange }: LayerChoicesProps): ReactElement {
  const { t } = useTranslation();
  switch (page) {
    case "kind":
      return (
        <OptionList
          options={LAYER_KINDS.map((value) => ({
            value,
            label: t(`fretboard.layers.kinds.${value}`),
          }))}
          value={layer.kind}
          onChange={(kind) => onChange({ kind })}
        />
      );
    case "scale":
      return (
        <OptionList
          options={SCALES_AND_MODES.map(({ id, name }) => ({ value: id, label: name }))}
          value={layer.scaleId}
          onChange={(scaleId) => onChange({ scaleId })}
        />
      );
    case "quality":
      return (
        <OptionList
          options={ARPEGGIOS.map(({ chordSuffix, name }) => ({ value: chordSuffix, label: name }))}
          value={layer.chordSuffix}
          onChange={(chordSuffix) => onChange({ chordSuffix, voicingIndex: 0 })}
        />
      );
    case "root":
      return (
        <>
          <Chip
            label={t("fretboard.layers.followKey")}
            selected={layer.root === null}
            onPress={() => onChange({ root: null })}
          />
          <TonicChips
            tonic={layer.root}
            mode={getKeyMode(layer.noteSet?.intervals ?? [])}
            onChange={(root) => onChange({ root })}
          />
        </>
      );
    case "color":
      return (
        <Grid columnCount={5}>
          {COLOR_NAMES.map((color) => (
            <ColorSwatch
              key={color}
              aria-label={t(`fretboard.layers.colors.${color}`)}
              color={color}
              selected={color === layer.color}
              isTicked={color === layer.color}
              onPress={() => onChange({ color })}
            />
          ))}
        </Grid>
      );
  }
}
