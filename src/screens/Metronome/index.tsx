import type { ReactElement } from "react";
import { BackingPanel } from "@/components/MetronomeControls/BackingPanel";
import { MixButton } from "@/components/MetronomeControls/MixButton";
import { StartButton } from "@/components/MetronomeControls/StartButton";
import { ControlRow } from "@/components/ui/ControlRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useLayout } from "@/hooks/useLayout";
import { useMetronomeSync } from "@/hooks/useMetronomeSync";
import { useTranslation } from "@/hooks/useTranslation";
import { BandPickers } from "./BandPickers";
import { BeatRow } from "./BeatRow";
import { GrooveLibraryCard } from "./GrooveLibraryCard";
import { PausedNotice } from "./PausedNotice";
import { CountInRow } from "./settings/CountInRow";
import { RampRow } from "./settings/RampRow";
import { SilentBarsRow } from "./settings/SilentBarsRow";
import { SubdivisionRow } from "./settings/SubdivisionRow";
import { TimeSignatureRow } from "./settings/TimeSignatureRow";
import { TapButton } from "./TapButton";
import { TempoControl } from "./TempoControl";
import { useLinkedProgression } from "./useLinkedProgression";

export default function MetronomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  useLinkedProgression();
  useMetronomeSync();

  return (
    <Screen
      wide
      title={t("metronome.title")}
      headerActions={<MixButton />}
      footer={
        <ControlRow>
          <TapButton />
          <StartButton />
        </ControlRow>
      }
    >
      <PausedNotice />
      {!isShort && <BackingPanel />}
      <TwoColumns
        first={
          <>
            <TempoControl />
            <BeatRow />
            <BandPickers />
          </>
        }
        second={
          <>
            {isShort && <BackingPanel />}
            <RowGroup>
              <TimeSignatureRow />
              <SubdivisionRow />
              <CountInRow />
              <RampRow />
              <SilentBarsRow />
            </RowGroup>
            <GrooveLibraryCard />
          </>
        }
      />
    </Screen>
  );
}
