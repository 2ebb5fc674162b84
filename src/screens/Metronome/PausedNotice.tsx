import type { ReactElement } from "react";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Notice } from "@/components/ui/Notice";
import { useTranslation } from "@/hooks/useTranslation";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { stopMetronome } from "@/store/metronome/stopThunks";

export function PausedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pausedBeat = useAppSelector((state) => state.metronomePlayback.pausedBeat);
  if (!pausedBeat) return null;
  return (
    <Notice message={t("metronome.paused", { bar: pausedBeat.barIndex + 1 })}>
      <CapsuleButton label={t("common.stop")} onPress={() => dispatch(stopMetronome())} />
    </Notice>
  );
}
