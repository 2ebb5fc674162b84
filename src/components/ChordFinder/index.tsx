import { type ReactElement, type ReactNode, useDeferredValue, useRef } from "react";
import type { Neck3DHandle } from "@/components/Neck3D/types";
import { useKeepScreenAwake } from "@/hooks/useKeepScreenAwake";
import { usePluck } from "@/hooks/usePluck";
import { getVoicingPositions } from "@/lib/chords/voicing";
import { track } from "@/store/analytics/track";
import { useAppDispatch } from "@/store/hooks";
import { ChordDetails } from "./ChordDetails";
import { ChordSearch } from "./ChordSearch";
import { ChordSummary } from "./ChordSummary";
import { FilterButton } from "./FilterButton";
import { FinderLayout } from "./FinderLayout";
import type { ChordFinderState } from "./useChordFinder";
import { VoicingList } from "./VoicingList";
import { VoicingStage } from "./VoicingStage";

interface ChordFinderProps {
  finder: ChordFinderState;
  /** The tuning and capo, shown beside the filter button. */
  instrumentControls: ReactNode;
  /** The height that something else covers at the bottom. */
  bottomInset: number;
}

/** The body of the Chord Finder, for a Screen that does not scroll. */
export function ChordFinder({
  finder,
  instrumentControls,
  bottomInset,
}: ChordFinderProps): ReactElement {
  const { chord, instrument, selectedVoicing } = finder;
  // A typed letter is painted first; the diagrams and the hand follow in a second render.
  const deferredFinder = useDeferredValue(finder);
  const dispatch = useAppDispatch();
  const pluckPositions = usePluck(instrument);
  const neckRef = useRef<Neck3DHandle>(null);
  useKeepScreenAwake();

  async function playVoicing(intervalSec: number): Promise<void> {
    if (!selectedVoicing) return;
    const positions = getVoicingPositions(selectedVoicing);
    await pluckPositions(positions, intervalSec);
    neckRef.current?.vibrateStrings(positions, intervalSec);
    dispatch(track("chord_played", {}));
  }

  const voicingProps = { chord, instrument, voicing: selectedVoicing };
  return (
    <FinderLayout
      bottomInset={bottomInset}
      search={<ChordSearch finder={finder} />}
      renderStage={(height) => (
        <VoicingStage
          chord={deferredFinder.chord}
          instrument={deferredFinder.instrument}
          voicing={deferredFinder.selectedVoicing}
          height={height}
          neckRef={neckRef}
        />
      )}
      summary={<ChordSummary {...voicingProps} onPlay={playVoicing} />}
      details={<ChordDetails {...voicingProps} />}
      renderVoicings={(arrangement) => (
        <VoicingList finder={deferredFinder} arrangement={arrangement} />
      )}
      controls={
        <>
          {instrumentControls}
          <FilterButton finder={finder} />
        </>
      }
    />
  );
}
