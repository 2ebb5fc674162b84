import Plus from "lucide-react-native/icons/plus";
import { memo, type ReactElement, useState } from "react";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { ReorderList } from "@/components/ui/ReorderList";
import { useFeedback } from "@/hooks/useFeedback";
import { useNeckView } from "@/hooks/useNeckView";
import { useSetting } from "@/hooks/useSetting";
import { useTranslation } from "@/hooks/useTranslation";
import { createId } from "@/lib/common/createId";
import { createNoteLabels, type NoteSet } from "@/lib/theory/spelling";
import { type ResolvedLayer, resolveLayers } from "@/lib/trainer/layers";
import { createLayer, MAX_LAYER_COUNT } from "@/lib/trainer/neckView";
import { addLayer, moveLayer, removeLayer } from "@/store/fretboard/neckViewSlice";
import { useAppDispatch } from "@/store/hooks";
import { LayerRow } from "./LayerRow";
import { LayerSheet } from "./LayerSheet";

interface LayersPanelProps {
  sceneKey: NoteSet;
}

export const LayersPanel = memo(function LayersPanel({ sceneKey }: LayersPanelProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const { view, instrument } = useNeckView();
  const noteLabels = createNoteLabels(sceneKey, useSetting("accidentalStyle"));
  const [sheet, setSheet] = useState({ isOpen: false, layerId: "" });
  const layers = resolveLayers(view, instrument);
  const editedLayer = layers.find(({ id }) => id === sheet.layerId);
  const getLayerName = (layer: ResolvedLayer): string =>
    layer.title ?? t("fretboard.layers.kinds.notes");

  function appendLayer(): void {
    const layer = createLayer(createId(), view.layers);
    dispatch(addLayer(layer));
    setSheet({ isOpen: true, layerId: layer.id });
  }

  function deleteEditedLayer(): void {
    const storedLayer = view.layers.find(({ id }) => id === sheet.layerId);
    if (!storedLayer) return;
    setSheet({ ...sheet, isOpen: false });
    dispatch(removeLayer(storedLayer.id));
    showToast({
      message: t("fretboard.layers.deleted"),
      action: { label: t("common.undo"), onPress: () => dispatch(addLayer(storedLayer)) },
    });
  }

  return (
    <>
      {layers.length > 0 && (
        <ReorderList
          items={layers}
          getItemName={getLayerName}
          onMove={(fromIndex, toIndex) => dispatch(moveLayer({ fromIndex, toIndex }))}
          renderItem={(layer, grip) => (
            <LayerRow
              layer={layer}
              name={getLayerName(layer)}
              noteLabels={noteLabels}
              grip={grip}
              onEdit={() => setSheet({ isOpen: true, layerId: layer.id })}
            />
          )}
        />
      )}
      {layers.length < MAX_LAYER_COUNT && (
        <CapsuleButton icon={Plus} label={t("fretboard.layers.add")} onPress={appendLayer} />
      )}
      {editedLayer && (
        <LayerSheet
          visible={sheet.isOpen}
          layer={editedLayer}
          noteLabels={noteLabels}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
          onDelete={deleteEditedLayer}
        />
      )}
    </>
  );
});
