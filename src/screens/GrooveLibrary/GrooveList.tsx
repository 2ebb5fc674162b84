import { type ReactElement, useState } from "react";
import { Chip } from "@/components/ui/Chip";
import { ControlRow } from "@/components/ui/ControlRow";
import { Grid } from "@/components/ui/Grid";
import { useLayout } from "@/hooks/useLayout";
import { useMetronome } from "@/hooks/useMetronome";
import { useStableCallback } from "@/hooks/useStableCallback";
import { useTranslation } from "@/hooks/useTranslation";
import { GROOVES } from "@/lib/backing/grooves";
import type { Groove } from "@/lib/backing/types";
import { getGrooveChanges } from "@/lib/metronome/bandChanges";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectArrangement } from "@/store/metronome/selectors";
import { stopMetronome } from "@/store/metronome/stopThunks";
import { GrooveCard } from "./GrooveCard";

const GROOVE_STYLES = [...new Set(GROOVES.map((groove) => groove.style))];

export function GrooveList(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { hasTwoColumns } = useLayout();
  const { changeSetup, startPlayback } = useMetronome();
  const arrangement = useAppSelector(selectArrangement);
  const isPlaying = useAppSelector((state) => state.metronomePlayback.timeline !== null);
  const [styleFilter, setStyleFilter] = useState<string | null>(null);
  const grooves = GROOVES.filter((groove) => styleFilter === null || groove.style === styleFilter);

  const toggleGroove = useStableCallback((groove: Groove) => {
    const isSelected = groove === arrangement.groove;
    if (isSelected && isPlaying) {
      dispatch(stopMetronome());
      return;
    }
    if (!isSelected) changeSetup({ ...getGrooveChanges(arrangement, groove), bpm: groove.bpm });
    startPlayback();
  });

  return (
    <>
      <ControlRow>
        {[null, ...GROOVE_STYLES].map((style) => (
          <Chip
            key={style}
            label={style ?? t("metronome.library.allStyles")}
            selected={style === styleFilter}
            onPress={() => setStyleFilter(style)}
          />
        ))}
      </ControlRow>
      <Grid columnCount={hasTwoColumns ? 2 : 1}>
        {grooves.map((groove) => (
          <GrooveCard
            key={groove.id}
            groove={groove}
            isSelected={groove === arrangement.groove}
            isPlaying={isPlaying && groove === arrangement.groove}
            onPress={toggleGroove}
          />
        ))}
      </Grid>
    </>
  );
}
