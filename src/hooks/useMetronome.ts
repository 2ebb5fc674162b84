import { useTranslation } from "@/hooks/useTranslation";
import type { MetronomeSetup } from "@/lib/metronome/setup";
import { useAppDispatch } from "@/store/hooks";
import { startMetronome } from "@/store/metronome/playThunks";
import { updateMetronomeSetup } from "@/store/metronome/setupSlice";
import { useSoundErrorHandler } from "./useSoundErrorHandler";

interface MetronomeControls {
  changeSetup: (changes: Partial<MetronomeSetup>) => void;
  startPlayback: () => void;
}

/** The screen must also call `useMetronomeSync`, which makes changes audible. */
export function useMetronome(): MetronomeControls {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const handleSoundError = useSoundErrorHandler();
  return {
    changeSetup(changes) {
      dispatch(updateMetronomeSetup(changes));
    },
    startPlayback() {
      dispatch(startMetronome(t("metronome.playingTitle"))).catch(handleSoundError);
    },
  };
}
