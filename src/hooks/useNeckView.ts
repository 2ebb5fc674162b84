import { useCallback } from "react";
import type { Instrument } from "@/lib/instrument/geometry";
import type { NeckView } from "@/lib/trainer/neckView";
import { updateNeckView } from "@/store/fretboard/neckViewSlice";
import { selectDefaultInstrument } from "@/store/fretboard/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

interface NeckViewState {
  view: NeckView;
  instrument: Instrument;
  updateView: (changes: Partial<Omit<NeckView, "layers">>) => void;
}

/** Returns the key, frets and other choices that the neck, drill and theory screens share. */
export function useNeckView(): NeckViewState {
  const dispatch = useAppDispatch();
  const view = useAppSelector((state) => state.neckView);
  const instrument = useAppSelector(selectDefaultInstrument);
  const updateView = useCallback<NeckViewState["updateView"]>(
    (changes) => void dispatch(updateNeckView(changes)),
    [dispatch],
  );
  return { view, instrument, updateView };
}
