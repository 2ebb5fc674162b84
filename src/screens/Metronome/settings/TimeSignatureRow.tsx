import type { ReactElement } from "react";
import { Chip } from "@/components/ui/Chip";
import { ControlRow } from "@/components/ui/ControlRow";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { StepperRow } from "@/components/ui/StepperRow";
import { useMetronome } from "@/hooks/useMetronome";
import { useTranslation } from "@/hooks/useTranslation";
import {
  BEAT_UNITS,
  countBeats,
  getTimeSignatureChanges,
  isCompoundTime,
  MAX_BEAT_COUNT,
} from "@/lib/metronome/setup";
import { parseTimeSignature } from "@/lib/score/time";
import { useAppSelector } from "@/store/hooks";
import { SheetRow } from "./SheetRow";

const COMMON_TIME_SIGNATURES = "2/4 3/4 4/4 5/4 2/2 5/8 6/8 7/8 9/8 12/8".split(" ");

export function TimeSignatureRow(): ReactElement {
  const { t } = useTranslation();
  const { changeSetup } = useMetronome();
  const setup = useAppSelector((state) => state.metronome.setup);
  const { beatCount, beatUnit } = parseTimeSignature(setup.timeSig);
  const metreKind = isCompoundTime(setup.timeSig) ? "compound" : "simple";
  const changeTimeSignature = (timeSig: string): void =>
    changeSetup(getTimeSignatureChanges(setup, timeSig));

  return (
    <SheetRow title={t("metronome.time.title")} summary={setup.timeSig}>
      {setup.grooveId !== null && <Notice message={t("metronome.time.stopsGroove")} />}
      <ControlRow>
        {COMMON_TIME_SIGNATURES.map((timeSig) => (
          <Chip
            key={timeSig}
            label={timeSig}
            selected={timeSig === setup.timeSig}
            onPress={() => changeTimeSignature(timeSig)}
          />
        ))}
      </ControlRow>
      <RowGroup>
        <StepperRow
          label={t("metronome.time.beatCount")}
          description={t(`metronome.time.${metreKind}`, { count: countBeats(setup.timeSig) })}
          value={beatCount}
          minimum={1}
          maximum={MAX_BEAT_COUNT}
          onChange={(count) => changeTimeSignature(`${count}/${beatUnit}`)}
        />
        <StepperRow
          label={t("metronome.time.beatUnit")}
          value={BEAT_UNITS.indexOf(beatUnit)}
          valueText={String(beatUnit)}
          minimum={0}
          maximum={BEAT_UNITS.length - 1}
          onChange={(index) => changeTimeSignature(`${beatCount}/${BEAT_UNITS[index]}`)}
        />
      </RowGroup>
    </SheetRow>
  );
}
