import { favouritesKind, favouritesSlice } from "./favouritesSlice";
import { instrumentSlice } from "./instrumentSlice";

export const chordsReducers = {
  chordFavourites: favouritesSlice.reducer,
  chordInstrument: instrumentSlice.reducer,
};
export const chordsStoredKinds = [favouritesKind];
