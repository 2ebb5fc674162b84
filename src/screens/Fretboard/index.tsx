import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatNeck } from "@/components/FlatNeck";
import { Screen } from "@/components/ui/Screen";
import { usePluck } from "@/hooks/usePluck";
import { useSetting } from "@/hooks/useSetting";
import { type FretPosition, getPitchAt } from "@/lib/instrument/geometry";
import { formatPitchClass } from "@/lib/instrument/pitch";
import { createInstrument } from "@/lib/instrument/tuning";
import { useAppSelector } from "@/store/hooks";
import { selectDefaultTuning } from "@/store/tunings/selectors";
import { LAYER_COLORS } from "@/themes";

export default function FretboardScreen(): ReactElement {
  const { t } = useTranslation();
  const tuning = useAppSelector(selectDefaultTuning);
  const accidentalStyle = useSetting("accidentalStyle");
  const instrument = useMemo(() => createInstrument(tuning), [tuning]);
  const pluckPositions = usePluck(instrument);
  const [tappedPosition, setTappedPosition] = useState<FretPosition | null>(null);

  function soundPosition(position: FretPosition): void {
    void pluckPositions([position]);
    setTappedPosition(position);
  }

  return (
    <Screen title={t("navigation.Fretboard")} wide>
      <FlatNeck
        stringCount={instrument.openPitches.length}
        firstFret={0}
        lastFret={12}
        dots={tappedPosition ? [{ ...tappedPosition, color: LAYER_COLORS.pink }] : []}
        getCellLabel={(position) =>
          formatPitchClass(getPitchAt(instrument, position), accidentalStyle)
        }
        onPressPosition={soundPosition}
      />
    </Screen>
  );
}
