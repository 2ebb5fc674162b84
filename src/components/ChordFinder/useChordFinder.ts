import { useEffect, useMemo, useState } from "react";
import { createVoicing } from "@/lib/chords/createVoicing";
import { DEFAULT_FILTERS, filterVoicings, type VoicingFilters } from "@/lib/chords/filters";
import { findVoicings, loadBundledVoicings } from "@/lib/chords/findVoicings";
import { searchChords } from "@/lib/chords/search";
import type { Chord, ChordVoicing, Fingering } from "@/lib/chords/types";
import { type Instrument, isSameInstrument } from "@/lib/instrument/geometry";

const INITIAL_CHORD: Chord = { root: "A", quality: "minor" };

/** Lets the first diagrams and the 3D neck appear before the bundled voicings load. */
const BUNDLE_LOAD_DELAY_MS = 1500;

export interface ChordFinderState {
  instrument: Instrument;
  query: string;
  /** The matches for `query`, best first. */
  matches: readonly Chord[];
  chord: Chord;
  filters: VoicingFilters;
  /** The voicings that pass `filters`. */
  voicings: readonly ChordVoicing[];
  unfilteredVoicingCount: number;
  selectedVoicing: ChordVoicing | undefined;
  /** Shows the best match for `query`, or keeps the current chord if there is none. */
  changeQuery: (query: string) => void;
  /** Shows the chord that a link names, without filters. */
  openLink: (linkedQuery: string) => void;
  selectChord: (chord: Chord) => void;
  selectVoicing: (voicing: ChordVoicing) => void;
  /** Shows a saved shape, without filters, once the finder's instrument is `savedInstrument`. */
  openSavedShape: (chord: Chord, fingering: Fingering, savedInstrument: Instrument) => void;
  setFilters: (filters: VoicingFilters) => void;
}

interface Selection {
  query: string;
  chord: Chord;
  /** Applies only while the finder has the same instrument; otherwise the first voicing does. */
  shape?: { fingering: Fingering; instrument: Instrument };
}

/** A link that names no chord leaves its text in the search field, where the message explains it. */
function createLinkedSelection(linkedQuery: string): Selection {
  const [chord] = searchChords(linkedQuery);
  return chord ? { query: "", chord } : { query: linkedQuery, chord: INITIAL_CHORD };
}

/** Holds the search, the chord, the filters and the selected voicing of one finder. */
export function useChordFinder(
  instrument: Instrument,
  initialQuery: string = "",
): ChordFinderState {
  const [{ query, chord, shape }, setSelection] = useState(() =>
    createLinkedSelection(initialQuery),
  );
  const [filters, setFilters] = useState(DEFAULT_FILTERS);

  useEffect(() => {
    // If the load fails, the generator goes on producing the same voicings.
    const timer = setTimeout(() => loadBundledVoicings().catch(() => {}), BUNDLE_LOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const matches = useMemo(() => searchChords(query), [query]);
  const generatedVoicings = useMemo(() => findVoicings(chord, instrument), [chord, instrument]);
  const chosenVoicing = useMemo(
    () =>
      shape && isSameInstrument(shape.instrument, instrument)
        ? createVoicing(chord, shape.fingering)
        : null,
    [chord, shape, instrument],
  );
  // A favourite from an earlier release may be a shape that the generator no longer lists.
  const unlistedVoicing = generatedVoicings.some(({ id }) => id === chosenVoicing?.id)
    ? null
    : chosenVoicing;
  const voicings = useMemo(() => {
    const allVoicings = unlistedVoicing
      ? [unlistedVoicing, ...generatedVoicings]
      : generatedVoicings;
    return filterVoicings(allVoicings, filters, instrument);
  }, [generatedVoicings, unlistedVoicing, filters, instrument]);

  return useMemo(
    (): ChordFinderState => ({
      instrument,
      query,
      matches,
      chord,
      filters,
      voicings,
      unfilteredVoicingCount: generatedVoicings.length,
      selectedVoicing: voicings.find(({ id }) => id === chosenVoicing?.id) ?? voicings.at(0),
      changeQuery: (nextQuery) => {
        const [bestMatch] = searchChords(nextQuery);
        setSelection(
          bestMatch ? { query: nextQuery, chord: bestMatch } : { query: nextQuery, chord, shape },
        );
      },
      openLink: (linkedQuery) => {
        setFilters(DEFAULT_FILTERS);
        setSelection(createLinkedSelection(linkedQuery));
      },
      selectChord: (nextChord) => setSelection({ query: "", chord: nextChord }),
      selectVoicing: (fingering) =>
        setSelection({ query, chord, shape: { fingering, instrument } }),
      openSavedShape: (savedChord, fingering, savedInstrument) => {
        setFilters(DEFAULT_FILTERS);
        setSelection({
          query: "",
          chord: savedChord,
          shape: { fingering, instrument: savedInstrument },
        });
      },
      setFilters,
    }),
    [instrument, query, matches, chord, shape, filters, voicings, generatedVoicings, chosenVoicing],
  );
}
