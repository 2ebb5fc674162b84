import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import {
  type BarKind,
  findBeatAt,
  getBarKind,
  type MetronomeBeat,
  skipCountIn,
} from "@/lib/metronome/timeline";
import { useAppSelector } from "@/store/hooks";
import { useAnimationFrame } from "./useAnimationFrame";
import { useServices } from "./useServices";

export interface AudibleBeat extends MetronomeBeat {
  barKind: BarKind;
  /** Bars since the progression started. A count-in has the index of the bar it leads to. */
  formBarIndex: number;
}

/** Follows the metronome on the audio clock, rendering once a beat. Null unless it is playing. */
export function useAudibleBeat(): AudibleBeat | null {
  const { transport } = useServices();
  const isFocused = useIsFocused();
  const timeline = useAppSelector((state) => state.metronomePlayback.timeline);
  const [audibleBeat, setAudibleBeat] = useState<AudibleBeat | null>(null);
  if (!timeline && audibleBeat) setAudibleBeat(null);

  useAnimationFrame(isFocused && timeline !== null, () => {
    const positionSec = transport.getPositionSec();
    if (!timeline || positionSec === null || positionSec < 0) return;
    const beat = findBeatAt(timeline, positionSec);
    if (beat.timeSec === audibleBeat?.timeSec && beat.arrangement === audibleBeat.arrangement)
      return;
    const formBarIndex = skipCountIn(timeline, beat).barIndex - beat.formStartBarIndex;
    setAudibleBeat({ ...beat, barKind: getBarKind(timeline, beat), formBarIndex });
  });

  return audibleBeat;
}
