import { useCallback } from "react";
import type { NeckPosition, Instrument } from "@/lib/instrument/geometry";
import { createPluckEvents, getInstrumentSound } from "@/lib/playback/pluck";
import { usePreloadSounds } from "./usePreloadSounds";
import { useServices } from "./useServices";
import { useSetting } from "./useSetting";
import { useSoundErrorHandler } from "./useSoundErrorHandler";

type PluckPositions = (positions: readonly NeckPosition[], intervalSec?: number) => Promise<void>;

/** Returns a function that sounds a note or a strum now, over whatever else is playing. */
export function usePluck(instrument: Instrument): PluckPositions {
  const { transport } = useServices();
  const guitarSound = useSetting("guitarSound");
  const handleSoundError = useSoundErrorHandler();
  usePreloadSounds([getInstrumentSound(instrument, guitarSound)]);

  return useCallback(
    (positions, intervalSec) =>
      transport
        .playPreview(createPluckEvents(positions, instrument, guitarSound, intervalSec))
        .catch(handleSoundError),
    [transport, instrument, guitarSound, handleSoundError],
  );
}
