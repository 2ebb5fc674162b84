import { createTestServices } from "@test/createTestServices";
import { parseFingering } from "@/lib/chords/voicing";
import { BASS_TUNING, createInstrument, STANDARD_TUNING } from "@/lib/instrument/tuning";
import { createAppStore } from "@/store/createAppStore";
import { updateSettings } from "@/store/settings/settingsSlice";
import { createFavourite, favouritesKind, toggleFavourite } from "../favouritesSlice";
import { updateChordInstrument } from "../instrumentSlice";
import { selectChordInstrument } from "../selectors";

const guitar = createInstrument(STANDARD_TUNING);
const openAm = createFavourite("Am", parseFingering("x02210 002310"), guitar);
const barreAm = createFavourite("Am", parseFingering("577555 134111"), guitar);

test("favourites survive a restart", async () => {
  const services = createTestServices();
  const store = await createAppStore(services);
  store.dispatch(toggleFavourite(openAm));
  await store.flushState();

  const restartedStore = await createAppStore(services);

  expect(restartedStore.getState().chordFavourites.favourites).toEqual([openAm]);
});

test("toggling a favourite again removes only that voicing", async () => {
  const store = await createAppStore(createTestServices());
  for (const favourite of [openAm, barreAm, openAm]) store.dispatch(toggleFavourite(favourite));

  expect(store.getState().chordFavourites.favourites).toEqual([barreAm]);
});

test("a backup adds its favourites without duplicates", () => {
  const mergedState = favouritesKind.mergeState(
    { favourites: [openAm] },
    { favourites: [barreAm, openAm] },
  );
  expect(mergedState).toEqual({ favourites: [openAm, barreAm] });
});

test("a stored favourite with fewer frets than strings is invalid", () => {
  const state = { favourites: [{ ...openAm, frets: [0, 2, 2, 1] }] };
  expect(favouritesKind.schema.safeParse(state).success).toBe(false);
});

test.each([
  ["a capo above fret 12", { ...guitar, capo: 14 }],
  ["a string above B5", { openPitches: [88, 83, 79, 74, 69, 64], capo: 0 }],
])("a favourite from an imported track with %s is valid", (_, instrument) => {
  const state = { favourites: [createFavourite("Am", openAm, instrument)] };
  expect(favouritesKind.schema.safeParse(state).success).toBe(true);
});

test("a new default tuning replaces the one chosen in the finder", async () => {
  const store = await createAppStore(createTestServices());
  store.dispatch(updateChordInstrument({ openPitches: [64, 59, 55, 50, 45, 38] }));

  store.dispatch(updateSettings({ defaultTuningId: BASS_TUNING.id }));

  expect(selectChordInstrument(store.getState())).toEqual(createInstrument(BASS_TUNING));
});
