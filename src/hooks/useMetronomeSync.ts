import { useEffect, useRef } from "react";
import { listArrangementSounds } from "@/lib/metronome/metronomeSequence";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { applyMetronomeSetup } from "@/store/metronome/playThunks";
import { selectArrangement } from "@/store/metronome/selectors";
import { usePreloadSounds } from "./usePreloadSounds";
import { useSoundErrorHandler } from "./useSoundErrorHandler";

/** A slider reports every frame, and each applied change reschedules two seconds of notes. */
const APPLY_THROTTLE_MS = 80;

/** Keeps the loaded sounds and the playing metronome in line with the set-up. */
export function useMetronomeSync(): void {
  const dispatch = useAppDispatch();
  const handleSoundError = useSoundErrorHandler();
  const arrangement = useAppSelector(selectArrangement);
  const applyTimer = useRef<ReturnType<typeof setTimeout> | null>(null);
  usePreloadSounds(listArrangementSounds(arrangement));

  useEffect(() => {
    // The timer outlives the screen, as the playback does.
    applyTimer.current ??= setTimeout(() => {
      applyTimer.current = null;
      dispatch(applyMetronomeSetup()).catch(handleSoundError);
    }, APPLY_THROTTLE_MS);
  }, [arrangement, dispatch, handleSoundError]);
}
