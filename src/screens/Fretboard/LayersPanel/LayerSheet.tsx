import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactElement, useState } from "react";
import { KeyModeControl } from "@/components/KeyPicker/KeyModeControl";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Chip } from "@/components/ui/Chip";
import { Grid } from "@/components/ui/Grid";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Stepper } from "@/components/ui/Stepper";
import { useTranslation } from "@/hooks/useTranslation";
import { toggleItem } from "@/lib/common/toggleItem";
import { formatNoteName } from "@/lib/instrument/pitch";
import { findArpeggio, findPattern } from "@/lib/theory/patterns";
import type { ResolvedLayer } from "@/lib/trainer/layers";
import type { Layer } from "@/lib/trainer/neckView";
import { updateLayer } from "@/store/fretboard/neckViewSlice";
import { useAppDispatch } from "@/store/hooks";
import { SPACING } from "@/themes";
import { LayerChoices, type LayerPage } from "./LayerChoices";

interface LayerSheetProps {
  visible: boolean;
  layer: ResolvedLayer;
  noteLabels: readonly string[];
  onClose: () => void;
  onDelete: () => void;
}

/** Edits a layer live: every choice reaches the neck behind the sheet at once. */
export function LayerSheet(props: LayerSheetProps): ReactElement {
  const { visible, layer, noteLabels, onClose, onDelete } = props;
  const { kind, root, pitchClasses, voicingCount = 0 } = layer;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [page, setPage] = useState<LayerPage | null>(null);
  const voicingNumber = Math.min(layer.voicingIndex + 1, voicingCount);

  function changeLayer(changes: Partial<Layer>): void {
    dispatch(updateLayer({ ...changes, id: layer.id }));
    setPage(null);
  }

  function closeSheet(): void {
    setPage(null);
    onClose();
  }

  function renderPageRow(rowPage: LayerPage, value: string): ReactElement {
    const label = t(`fretboard.layers.pages.${rowPage}`);
    return <ListRow label={label} value={value} onPress={() => setPage(rowPage)} />;
  }

  if (page) {
    return (
      <BottomSheet
        visible={visible}
        title={t(`fretboard.layers.pages.${page}`)}
        size={page === "scale" || page === "quality" ? "half" : "content"}
        onClose={closeSheet}
        onBack={() => setPage(null)}
      >
        <LayerChoices page={page} layer={layer} onChange={changeLayer} />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      visible={visible}
      title={t("fretboard.layers.title")}
      size="content"
      onClose={closeSheet}
      onConfirm={closeSheet}
    >
      <RowGroup>
        {renderPageRow("kind", t(`fretboard.layers.kinds.${kind}`))}
        {kind === "scale" && renderPageRow("scale", findPattern(layer.scaleId).name)}
        {(kind === "arpeggio" || kind === "chord") &&
          renderPageRow("quality", findArpeggio(layer.chordSuffix).name)}
        {voicingCount > 0 && (
          <ListRow label={t("fretboard.layers.voicing")}>
            <Stepper
              label={t("fretboard.layers.voicing")}
              value={voicingNumber}
              minimum={1}
              maximum={voicingCount}
              valueText={t("fretboard.layers.voicingNumber", {
                number: voicingNumber,
                count: voicingCount,
              })}
              onChange={(number) => changeLayer({ voicingIndex: number - 1 })}
            />
          </ListRow>
        )}
        {kind === "caged" && (
          <ListRow label={t("fretboard.layers.pages.quality")}>
            <KeyModeControl
              mode={layer.cagedMode}
              onChange={(cagedMode) => changeLayer({ cagedMode })}
            />
          </ListRow>
        )}
        {kind !== "notes" &&
          renderPageRow("root", root ? formatNoteName(root) : t("fretboard.layers.followKey"))}
        {renderPageRow("color", t(`fretboard.layers.colors.${layer.color}`))}
      </RowGroup>
      {kind === "notes" && (
        <Grid columnCount={4} gap={SPACING.controlGap}>
          {noteLabels.map((label, pitchClass) => (
            <Chip
              key={pitchClass}
              label={label}
              selected={pitchClasses.includes(pitchClass)}
              onPress={() => changeLayer({ pitchClasses: toggleItem(pitchClasses, pitchClass) })}
            />
          ))}
        </Grid>
      )}
      <CapsuleButton
        variant="danger"
        icon={Trash2}
        label={t("fretboard.layers.delete")}
        onPress={onDelete}
      />
    </BottomSheet>
  );
}
