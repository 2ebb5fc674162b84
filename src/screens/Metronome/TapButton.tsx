import Pointer from "lucide-react-native/icons/pointer";
import { type ReactElement, useRef } from "react";
import { type GestureResponderEvent, StyleSheet } from "react-native";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { useMetronome } from "@/hooks/useMetronome";
import { useTranslation } from "@/hooks/useTranslation";
import { appendTap, computeTappedBpm } from "@/lib/metronome/tempo";

export function TapButton(): ReactElement {
  const { t } = useTranslation();
  const { changeSetup } = useMetronome();
  const tapTimesMs = useRef<number[]>([]);
  const touchStartMs = useRef<number | null>(null);

  function recordTouchStart(event: GestureResponderEvent): void {
    touchStartMs.current = event.timeStamp;
  }

  // The beat is where the finger lands. A mouse, key or screen reader gives only the press.
  function recordTap(event: GestureResponderEvent): void {
    tapTimesMs.current = appendTap(tapTimesMs.current, touchStartMs.current ?? event.timeStamp);
    touchStartMs.current = null;
    const bpm = computeTappedBpm(tapTimesMs.current);
    if (bpm !== null) changeSetup({ bpm });
  }

  return (
    <CapsuleButton
      large
      icon={Pointer}
      label={t("metronome.tap")}
      aria-label={t("metronome.tapLabel")}
      onTouchStart={recordTouchStart}
      onPress={recordTap}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: "38%" },
});
