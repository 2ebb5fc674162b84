import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import {
  DEFAULT_NECK_VIEW,
  type Layer,
  MAX_LAYER_COUNT,
  type NeckView,
  neckViewSchema,
} from "@/lib/trainer/neckView";
import { defineStoredKind, mergeById } from "@/store/persistence/storedKind";

export const neckViewSlice = createSlice({
  name: "neckView",
  initialState: DEFAULT_NECK_VIEW,
  reducers: {
    updateNeckView(state, action: PayloadAction<Partial<Omit<NeckView, "layers">>>) {
      Object.assign(state, action.payload);
    },
    addLayer(state, action: PayloadAction<Layer>) {
      if (state.layers.length < MAX_LAYER_COUNT) state.layers.push(action.payload);
    },
    updateLayer(state, action: PayloadAction<Pick<Layer, "id"> & Partial<Layer>>) {
      const layer = state.layers.find(({ id }) => id === action.payload.id);
      if (layer) Object.assign(layer, action.payload);
    },
    moveLayer(state, action: PayloadAction<{ fromIndex: number; toIndex: number }>) {
      const movedLayers = state.layers.splice(action.payload.fromIndex, 1);
      state.layers.splice(action.payload.toIndex, 0, ...movedLayers);
    },
    removeLayer(state, action: PayloadAction<string>) {
      state.layers = state.layers.filter(({ id }) => id !== action.payload);
    },
  },
});

export const { updateNeckView, addLayer, updateLayer, moveLayer, removeLayer } =
  neckViewSlice.actions;

function isUneditedDefaultLayer(layer: Layer): boolean {
  return JSON.stringify(layer) === JSON.stringify(DEFAULT_NECK_VIEW.layers[0]);
}

export const neckViewKind = defineStoredKind({
  slice: neckViewSlice,
  schema: neckViewSchema,
  // Layers made on this device stay, and those of the backup fill the free slots.
  mergeState: (current, incoming) => {
    const ownLayers = current.layers.every(isUneditedDefaultLayer) ? [] : current.layers;
    return { ...incoming, layers: mergeById(ownLayers, incoming.layers).slice(0, MAX_LAYER_COUNT) };
  },
});
