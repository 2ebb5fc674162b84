import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { useKeepScreenAwake } from "@/hooks/useKeepScreenAwake";
import { useMetronome } from "@/hooks/useMetronome";
import { useTranslation } from "@/hooks/useTranslation";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { stopMetronome } from "@/store/metronome/stopThunks";

/** Starts, resumes or stops the metronome. It takes the free width of its row. */
export function StartButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { startPlayback } = useMetronome();
  const isPlaying = useAppSelector((state) => state.metronomePlayback.timeline !== null);
  const isPaused = useAppSelector((state) => state.metronomePlayback.pausedBeat !== null);
  useKeepScreenAwake(isPlaying);

  const startLabel = t(isPaused ? "metronome.resume" : "metronome.start");
  return (
    <CapsuleButton
      large
      variant="primary"
      icon={isPlaying ? Square : Play}
      label={isPlaying ? t("common.stop") : startLabel}
      onPress={isPlaying ? () => dispatch(stopMetronome()) : startPlayback}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
