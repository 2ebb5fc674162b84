import type { ReactElement } from "react";
import { RowGroup } from "@/components/ui/RowGroup";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useMetronome } from "@/hooks/useMetronome";
import { useTranslation } from "@/hooks/useTranslation";
import { useAppSelector } from "@/store/hooks";
import { BarCountRow } from "./BarCountRow";
import { SheetRow } from "./SheetRow";

export function SilentBarsRow(): ReactElement {
  const { t } = useTranslation();
  const { changeSetup } = useMetronome();
  const silentBars = useAppSelector((state) => state.metronome.setup.silentBars);
  const changeSilentBars = (changes: Partial<typeof silentBars>): void =>
    changeSetup({ silentBars: { ...silentBars, ...changes } });

  const title = t("metronome.silentBars.title");
  const summary = t("metronome.silentBars.summary", {
    audible: silentBars.audibleBarCount,
    silent: silentBars.silentBarCount,
  });

  return (
    <SheetRow title={title} summary={silentBars.isEnabled ? summary : t("metronome.off")}>
      <RowGroup>
        <SwitchRow
          label={title}
          description={t("metronome.silentBars.description")}
          value={silentBars.isEnabled}
          onChange={(isEnabled) => changeSilentBars({ isEnabled })}
        />
        <BarCountRow
          label={t("metronome.silentBars.audible")}
          value={silentBars.audibleBarCount}
          onChange={(audibleBarCount) => changeSilentBars({ audibleBarCount })}
        />
        <BarCountRow
          label={t("metronome.silentBars.silent")}
          value={silentBars.silentBarCount}
          onChange={(silentBarCount) => changeSilentBars({ silentBarCount })}
        />
      </RowGroup>
    </SheetRow>
  );
}
