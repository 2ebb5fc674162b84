import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Slider } from "@/components/ui/Slider";
import { Touchable } from "@/components/ui/Touchable";
import { useDisplayedBpm } from "@/hooks/useDisplayedBpm";
import { useMetronome } from "@/hooks/useMetronome";
import { useTranslation } from "@/hooks/useTranslation";
import { MAX_BPM, MIN_BPM } from "@/lib/metronome/setup";
import { getTempoMarking } from "@/lib/metronome/tempo";
import { createStyles, RADII } from "@/themes";
import { TempoSheet } from "./TempoSheet";
import { useDisplaySize } from "./useDisplaySize";

export function TempoControl(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { changeSetup } = useMetronome();
  const displaySize = useDisplaySize();
  const bpm = useDisplayedBpm();
  const [isTyping, setIsTyping] = useState(false);

  const name = t("metronome.tempo.title");
  const marking = t(`metronome.tempo.markings.${getTempoMarking(bpm)}`);
  const changeBpm = (changedBpm: number): void => changeSetup({ bpm: changedBpm });

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          shrinksOnPress
          aria-label={t("common.decrease", { name })}
          disabled={bpm <= MIN_BPM}
          onPress={() => changeBpm(bpm - 1)}
          style={styles.stepButton}
        >
          <Icon icon={Minus} size={26} />
        </Touchable>
        <Touchable
          aria-label={t("metronome.tempo.edit", { bpm })}
          onPress={() => setIsTyping(true)}
          style={styles.readout}
        >
          <AppText variant="display" style={[styles.digits, styles[displaySize]]}>
            {bpm}
          </AppText>
          <AppText color="textSecondary">{t("metronome.tempo.caption", { marking })}</AppText>
        </Touchable>
        <Touchable
          shrinksOnPress
          aria-label={t("common.increase", { name })}
          disabled={bpm >= MAX_BPM}
          onPress={() => changeBpm(bpm + 1)}
          style={styles.stepButton}
        >
          <Icon icon={Plus} size={26} />
        </Touchable>
      </View>
      <Slider
        label={name}
        value={bpm}
        minimum={MIN_BPM}
        maximum={MAX_BPM}
        step={1}
        onChange={changeBpm}
      />
      <TempoSheet
        visible={isTyping}
        bpm={bpm}
        onChange={changeBpm}
        onClose={() => setIsTyping(false)}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center" },
  readout: { flex: 1, alignItems: "center" },
  digits: { fontVariant: ["tabular-nums"] },
  compact: { fontSize: 56, lineHeight: 62 },
  regular: { fontSize: 88, lineHeight: 100 },
  large: { fontSize: 104, lineHeight: 160 },
  stepButton: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.resting,
  },
}));
