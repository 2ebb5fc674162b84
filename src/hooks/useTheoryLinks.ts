import { getPatternViewChanges } from "@/lib/trainer/modeScenes";
import { updateNeckView } from "@/store/fretboard/neckViewSlice";
import { useAppDispatch } from "@/store/hooks";
import { useAppNavigation } from "./useAppNavigation";

interface TheoryLinks {
  openOnNeck: (root: string, patternId: string) => void;
  openInChordFinder: (chordName: string) => void;
}

export function useTheoryLinks(): TheoryLinks {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  return {
    openOnNeck(root, patternId) {
      dispatch(updateNeckView(getPatternViewChanges(root, patternId)));
      navigation.popTo("Home", { screen: "Fretboard" });
    },
    openInChordFinder(chordName) {
      navigation.popTo("Home", { screen: "Chords", params: { query: chordName } });
    },
  };
}
