import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { MetronomeSetup } from "@/lib/metronome/setup";
import { useAppDispatch } from "@/store/hooks";
import { applyMetronomeSetup, startMetronome } from "@/store/metronome/playThunks";
import { updateMetronomeSetup } from "@/store/metronome/setupSlice";
import { useSoundErrorHandler } from "./useSoundErrorHandler";
import { useStableCallback } from "./useStableCallback";

/** A slider reports every frame, and each applied change reschedules two seconds of notes. */
const APPLY_THROTTLE_MS = 80;

interface MetronomeControls {
  changeSetup: (changes: Partial<MetronomeSetup>) => void;
  startPlayback: () => void;
}

export function useMetronome(): MetronomeControls {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const handleSoundError = useSoundErrorHandler();
  const applyTimer = useRef<ReturnType<typeof setTimeout> | null>(null);

  const changeSetup = useStableCallback((changes: Partial<MetronomeSetup>) => {
    dispatch(updateMetronomeSetup(changes));
    // The timer outlives the screen, as the playback does.
    applyTimer.current ??= setTimeout(() => {
      applyTimer.current = null;
      dispatch(applyMetronomeSetup()).catch(handleSoundError);
    }, APPLY_THROTTLE_MS);
  });

  const startPlayback = useStableCallback(() => {
    dispatch(startMetronome(t("metronome.playingTitle"))).catch(handleSoundError);
  });

  return { changeSetup, startPlayback };
}
