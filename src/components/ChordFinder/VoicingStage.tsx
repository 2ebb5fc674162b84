import { memo, type ReactElement, type Ref, useMemo } from "react";
import { Neck3D } from "@/components/Neck3D";
import type { Neck3DHandle } from "@/components/Neck3D/types";
import { VoicingDiagram } from "@/components/VoicingDiagram";
import { describeFingering } from "@/components/VoicingDiagram/describeFingering";
import { useTranslation } from "@/hooks/useTranslation";
import { formatChordName } from "@/lib/chords/chordName";
import type { Fingering } from "@/lib/chords/types";
import { MUTED_FRET } from "@/lib/chords/voicing";
import { getRootStrings } from "@/lib/chords/voicingNotes";
import type { SelectedVoicingProps } from "./types";

const FALLBACK_SIZE_FRACTION = 0.8;
const MAX_FALLBACK_WIDTH = 280;

interface VoicingStageProps extends SelectedVoicingProps {
  height: number;
  neckRef: Ref<Neck3DHandle>;
}

/** The 3D neck with the selected voicing, or a large diagram where there is no WebGL. */
export const VoicingStage = memo(function VoicingStage({
  chord,
  instrument,
  voicing,
  height,
  neckRef,
}: VoicingStageProps): ReactElement {
  const { t } = useTranslation();
  const mutedFingering = useMemo(
    (): Fingering => ({
      frets: instrument.openPitches.map(() => MUTED_FRET),
      fingers: instrument.openPitches.map(() => 0),
    }),
    [instrument],
  );
  const fingering = voicing ?? mutedFingering;

  return (
    <Neck3D
      ref={neckRef}
      frets={fingering.frets}
      fingers={fingering.fingers}
      capo={instrument.capo}
      description={t("chords.namedShape", {
        name: formatChordName(chord),
        shape: describeFingering(fingering, t),
      })}
      fallback={
        <VoicingDiagram
          voicing={fingering}
          rootStrings={voicing && getRootStrings(voicing, instrument)}
          width={Math.min(MAX_FALLBACK_WIDTH, height * FALLBACK_SIZE_FRACTION)}
        />
      }
      style={{ height }}
    />
  );
});
