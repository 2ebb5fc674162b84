import { useRef } from "react";
import { usePreloadSounds } from "@/hooks/usePreloadSounds";
import { useServices } from "@/hooks/useServices";
import { useSetting } from "@/hooks/useSetting";
import { useSoundErrorHandler } from "@/hooks/useSoundErrorHandler";
import type { Instrument } from "@/lib/instrument/geometry";
import { createPluckEvents, getInstrumentSound } from "@/lib/playback/pluck";

const TONE_DURATION_SEC = 1.5;
/** Covers the room's echo and the latency that phones do not report, as of a Bluetooth speaker. */
const ECHO_MARGIN_SEC = 0.5;

interface ReferenceTone {
  playTone: (string: number) => Promise<void>;
  /** Whether the microphone may hear the tone at `timeSec` on the audio clock. */
  isToneAudible: (timeSec: number) => boolean;
}

export function useReferenceTone(instrument: Instrument): ReferenceTone {
  const { transport } = useServices();
  const guitarSound = useSetting("guitarSound");
  const handleSoundError = useSoundErrorHandler();
  const endTimeSec = useRef(-Infinity);
  usePreloadSounds([getInstrumentSound(instrument, guitarSound)]);

  async function playTone(string: number): Promise<void> {
    const [event] = createPluckEvents([{ string, fret: 0 }], instrument, guitarSound);
    endTimeSec.current = Infinity;
    await transport
      .playPreview([{ ...event, durationSec: TONE_DURATION_SEC, chokeGroup: "reference-tone" }])
      .catch(handleSoundError);
    const startTimeSec =
      transport.output.getCurrentTimeSec() + transport.output.getOutputLatencySec();
    endTimeSec.current = startTimeSec + TONE_DURATION_SEC + ECHO_MARGIN_SEC;
  }

  return { playTone, isToneAudible: (timeSec) => timeSec < endTimeSec.current };
}
