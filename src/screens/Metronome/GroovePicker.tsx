import { type ReactElement, useState } from "react";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { PickerPill } from "@/components/ui/PickerPill";
import { useMetronome } from "@/hooks/useMetronome";
import { useTranslation } from "@/hooks/useTranslation";
import { findGroove, GROOVES } from "@/lib/backing/grooves";
import { getGrooveChanges } from "@/lib/metronome/bandChanges";
import { useAppSelector } from "@/store/hooks";
import { selectArrangement } from "@/store/metronome/selectors";

/** No groove has an empty id. */
const NO_GROOVE_ID = "";

/** Offers the free grooves, or all of them once Pro is unlocked. */
export function GroovePicker(): ReactElement {
  const { t } = useTranslation();
  const { changeSetup } = useMetronome();
  const arrangement = useAppSelector(selectArrangement);
  const isUnlocked = useAppSelector((state) => state.pro.unlocked);
  const [isOpen, setIsOpen] = useState(false);

  function chooseGroove(grooveId: string): void {
    const groove = findGroove(grooveId);
    changeSetup(groove ? getGrooveChanges(arrangement, groove) : { grooveId: null });
  }

  const title = t("metronome.band.groove");
  const noneOption = { value: NO_GROOVE_ID, label: t("metronome.band.noGroove") };
  const options = GROOVES.filter((groove) => isUnlocked || groove.isFree).map(
    ({ id, name, description }) => ({ value: id, label: name, description }),
  );

  return (
    <>
      <PickerPill
        caption={title}
        value={arrangement.groove?.name ?? noneOption.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={title}
        options={[noneOption, ...options]}
        value={arrangement.grooveId ?? NO_GROOVE_ID}
        onChange={chooseGroove}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
