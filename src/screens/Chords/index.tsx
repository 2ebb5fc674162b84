import ScanSearch from "lucide-react-native/icons/scan-search";
import type { ReactElement } from "react";
import { ChordFinder } from "@/components/ChordFinder";
import { FavouritesButton } from "@/components/ChordFinder/FavouritesButton";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useTranslation } from "@/hooks/useTranslation";
import { updateChordInstrument } from "@/store/chords/instrumentSlice";
import { selectChordInstrument } from "@/store/chords/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { InstrumentControls } from "./InstrumentControls";
import { useLinkedChordFinder } from "./useLinkedChordFinder";

export default function ChordsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const bottomInset = useBottomInset();
  const finder = useLinkedChordFinder(useAppSelector(selectChordInstrument));

  const headerActions = (
    <>
      <IconButton
        icon={ScanSearch}
        label={t("chords.naming.title")}
        onPress={() => navigation.navigate("ChordNaming")}
      />
      <FavouritesButton
        finder={finder}
        onChangeInstrument={(instrument) => dispatch(updateChordInstrument(instrument))}
      />
    </>
  );
  return (
    <Screen title={t("navigation.Chords")} headerActions={headerActions} scrollable={false}>
      <ChordFinder
        finder={finder}
        instrumentControls={<InstrumentControls />}
        bottomInset={bottomInset}
      />
    </Screen>
  );
}
