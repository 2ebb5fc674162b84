import Metronome from "lucide-react-native/icons/metronome";
import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { TuningList } from "@/components/TuningList";
import { TuningSheet } from "@/components/TuningSheet";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { IconButton } from "@/components/ui/IconButton";
import { PickerPill } from "@/components/ui/PickerPill";
import { Screen } from "@/components/ui/Screen";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useLayout } from "@/hooks/useLayout";
import { useTranslation } from "@/hooks/useTranslation";
import type { Tuning } from "@/lib/instrument/tuning";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectTunerTuning } from "@/store/tunings/selectors";
import { setTunerTuning } from "@/store/tunings/tuningsSlice";
import { SPACING } from "@/themes";
import { PlaybackNotice } from "./PlaybackNotice";
import { TunerPanel } from "./TunerPanel";

const SIDE_COLUMN_WIDTH = 280;
/** A narrower window has no room for both the tuning's name and the word "Metronome". */
const TWO_PILLS_MIN_WIDTH = 375;

export default function TunerScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { width, hasTwoColumns, isShort } = useLayout();
  const tuning = useAppSelector(selectTunerTuning);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const contentStyle = [styles.content, { paddingBottom: useBottomInset() }];
  const MetronomeButton = width < TWO_PILLS_MIN_WIDTH ? IconButton : CapsuleButton;

  function chooseTuning({ id }: Tuning): void {
    dispatch(setTunerTuning(id));
  }

  return (
    <Screen title={t("tuner.title")} scrollable={false}>
      <View style={styles.columns}>
        <ScrollView style={styles.mainColumn} contentContainerStyle={contentStyle}>
          <View style={styles.pills}>
            <PickerPill
              caption={t("tuner.tuning")}
              value={tuning.name}
              onPress={() => setIsSheetVisible(true)}
            />
            <MetronomeButton
              icon={Metronome}
              label={t("tuner.metronome")}
              onPress={() => navigation.navigate("Metronome")}
            />
          </View>
          <PlaybackNotice />
          <TunerPanel tuning={tuning} />
        </ScrollView>
        {hasTwoColumns && !isShort && (
          <View style={styles.sideColumn}>
            <ScrollView contentContainerStyle={contentStyle}>
              <TuningList selectedTuningId={tuning.id} onSelect={chooseTuning} />
            </ScrollView>
          </View>
        )}
      </View>
      <TuningSheet
        visible={isSheetVisible}
        title={t("tuner.tuning")}
        selectedTuningId={tuning.id}
        onSelect={chooseTuning}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  mainColumn: { flex: 1 },
  sideColumn: { width: SIDE_COLUMN_WIDTH },
  content: {
    flexGrow: 1,
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.page,
    paddingTop: 4,
  },
  pills: { flexDirection: "row", justifyContent: "center", gap: SPACING.controlGap },
});
