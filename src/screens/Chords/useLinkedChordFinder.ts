import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { type ChordFinderState, useChordFinder } from "@/components/ChordFinder/useChordFinder";
import { useRouteParams } from "@/hooks/useAppNavigation";
import { getChordName } from "@/lib/chords/chordName";
import type { Instrument } from "@/lib/instrument/geometry";
import type { HomeTabParamList } from "@/navigation/types";

/**
 * Keeps the finder's chord and the route's `query` parameter in step. A link changes the chord,
 * and a new chord changes the parameter, so that following the same link again still has an effect.
 */
export function useLinkedChordFinder(instrument: Instrument): ChordFinderState {
  const navigation = useNavigation<BottomTabNavigationProp<HomeTabParamList, "Chords">>();
  // A URL that repeats the parameter delivers an array.
  const linkedQuery = String(useRouteParams<"Chords">()?.query ?? "");
  const finder = useChordFinder(instrument, linkedQuery);
  const chordName = getChordName(finder.chord);

  const [handledQuery, setHandledQuery] = useState(linkedQuery);
  if (linkedQuery !== handledQuery) {
    setHandledQuery(linkedQuery);
    if (linkedQuery !== "" && linkedQuery !== chordName) finder.openLink(linkedQuery);
  }

  const publishedChordName = useRef(chordName);
  useEffect(() => {
    if (publishedChordName.current === chordName) return;
    publishedChordName.current = chordName;
    navigation.setParams({ query: chordName });
  }, [chordName, navigation]);

  return finder;
}
