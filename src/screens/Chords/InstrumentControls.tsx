import { memo, type ReactElement, useState } from "react";
import { ChipGroup } from "@/components/ChordFinder/ChipGroup";
import { useTuningName } from "@/components/ChordFinder/useTuningName";
import { TuningSheet } from "@/components/TuningSheet";
import { AppText } from "@/components/ui/AppText";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { PickerPill } from "@/components/ui/PickerPill";
import { useTranslation } from "@/hooks/useTranslation";
import { createRange } from "@/lib/common/math";
import { MAX_CAPO_FRET } from "@/lib/instrument/geometry";
import { findTuningByPitches, getOpenPitches } from "@/lib/instrument/tuning";
import { updateChordInstrument } from "@/store/chords/instrumentSlice";
import { selectChordInstrument } from "@/store/chords/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectTunings } from "@/store/tunings/selectors";

/** The tuning and capo pills, with their sheets. */
export const InstrumentControls = memo(function InstrumentControls(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getTuningName = useTuningName();
  const tunings = useAppSelector(selectTunings);
  const { openPitches, capo } = useAppSelector(selectChordInstrument);
  const [openSheet, setOpenSheet] = useState<"tuning" | "capo" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const formatCapo = (fret: number): string => (fret === 0 ? t("chords.none") : String(fret));

  function changeCapo(fret: number): void {
    closeSheet();
    dispatch(updateChordInstrument({ capo: fret }));
  }

  return (
    <>
      <PickerPill
        caption={t("chords.tuning")}
        value={getTuningName(openPitches)}
        onPress={() => setOpenSheet("tuning")}
      />
      <PickerPill
        caption={t("chords.capo.title")}
        value={formatCapo(capo)}
        onPress={() => setOpenSheet("capo")}
      />
      <TuningSheet
        visible={openSheet === "tuning"}
        title={t("chords.tuning")}
        selectedTuningId={findTuningByPitches(tunings, openPitches)?.id ?? null}
        onSelect={(tuning) =>
          dispatch(updateChordInstrument({ openPitches: getOpenPitches(tuning) }))
        }
        onClose={closeSheet}
      />
      <BottomSheet
        visible={openSheet === "capo"}
        title={t("chords.capo.title")}
        size="content"
        onClose={closeSheet}
      >
        <AppText color="textSecondary">{t("chords.capo.explanation")}</AppText>
        <ChipGroup
          title={t("chords.capo.fret")}
          options={createRange(0, MAX_CAPO_FRET).map((fret) => ({
            value: fret,
            label: formatCapo(fret),
          }))}
          value={capo}
          onChange={changeCapo}
        />
      </BottomSheet>
    </>
  );
});
