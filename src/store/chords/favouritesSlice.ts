import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import type { Fingering } from "@/lib/chords/types";
import { FINGER_COUNT, formatFrets, MUTED_FRET } from "@/lib/chords/voicing";
import {
  type Instrument,
  MAX_FRET,
  MAX_STRING_COUNT,
  MIN_STRING_COUNT,
} from "@/lib/instrument/geometry";
import { defineStoredKind, mergeById } from "@/store/persistence/storedKind";

const MAX_MIDI_PITCH = 127;

// A favourite holds its own shape and strings, so it outlives a deleted tuning or a new generator.
const favouriteSchema = z
  .object({
    id: z.string(),
    chordName: z.string(),
    frets: z.array(z.int().min(MUTED_FRET).max(MAX_FRET)),
    fingers: z.array(z.int().min(0).max(FINGER_COUNT)),
    // An imported track can have strings and a capo beyond the ranges that the pickers offer.
    openPitches: z
      .array(z.int().min(0).max(MAX_MIDI_PITCH))
      .min(MIN_STRING_COUNT)
      .max(MAX_STRING_COUNT),
    capo: z.int().min(0).max(MAX_FRET),
  })
  .refine(
    ({ frets, fingers, openPitches }) =>
      frets.length === openPitches.length && fingers.length === openPitches.length,
  );

export type ChordFavourite = z.infer<typeof favouriteSchema>;

export function createFavourite(
  chordName: string,
  { frets, fingers }: Fingering,
  { openPitches, capo }: Instrument,
): ChordFavourite {
  return {
    id: [chordName, formatFrets(frets), openPitches.join(), capo].join(" "),
    chordName,
    frets: [...frets],
    fingers: [...fingers],
    openPitches: [...openPitches],
    capo,
  };
}

interface FavouritesState {
  /** Newest first. */
  favourites: ChordFavourite[];
}

const initialState: FavouritesState = { favourites: [] };

export const favouritesSlice = createSlice({
  name: "chordFavourites",
  initialState,
  reducers: {
    toggleFavourite(state, { payload: favourite }: PayloadAction<ChordFavourite>) {
      const index = state.favourites.findIndex(({ id }) => id === favourite.id);
      if (index === -1) state.favourites.unshift(favourite);
      else state.favourites.splice(index, 1);
    },
  },
});

export const { toggleFavourite } = favouritesSlice.actions;

export const favouritesKind = defineStoredKind({
  slice: favouritesSlice,
  schema: z.object({ favourites: z.array(favouriteSchema) }),
  mergeState: (current, incoming) => ({
    favourites: mergeById(current.favourites, incoming.favourites),
  }),
});
