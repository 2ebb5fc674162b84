import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Grid } from "@/components/ui/Grid";
import { type AudibleBeat, useAudibleBeat } from "@/hooks/useAudibleBeat";
import { useMetronome } from "@/hooks/useMetronome";
import { useStableCallback } from "@/hooks/useStableCallback";
import { useTranslation } from "@/hooks/useTranslation";
import { type Accent, listAccents } from "@/lib/metronome/setup";
import { useAppSelector } from "@/store/hooks";
import { SPACING } from "@/themes";
import { BeatPill } from "./BeatPill";
import { useDisplaySize } from "./useDisplaySize";

/** More pills than this would be under 44 points wide on the narrowest phone. */
const MAX_COLUMN_COUNT = 5;

const NEXT_ACCENTS: Record<Accent, Accent> = {
  plain: "accented",
  accented: "silent",
  silent: "plain",
};

function BeatCounter({ beat }: { beat: AudibleBeat | null }): ReactElement {
  const { t } = useTranslation();
  if (!beat) return <AppText color="textSecondary">{t("metronome.beats.hint")}</AppText>;
  const numbers = { bar: beat.barIndex + 1, beat: beat.beatIndex + 1 };
  return (
    <AppText testID="beat-counter" variant="headline" style={styles.counterText}>
      {t(`metronome.counter.${beat.barKind}`, numbers)}
    </AppText>
  );
}

/** The beats of the bar, which pulse as they sound and change their accent on a tap. */
export function BeatRow(): ReactElement {
  const { changeSetup } = useMetronome();
  const accents = listAccents(useAppSelector((state) => state.metronome.setup));
  const beat = useAudibleBeat();
  const displaySize = useDisplaySize();
  const rowCount = Math.ceil(accents.length / MAX_COLUMN_COUNT);
  const soundingBeat = beat?.barKind === "silent" ? null : beat;

  const cycleAccent = useStableCallback((beatIndex: number) =>
    changeSetup({
      accents: accents.map((accent, index) =>
        index === beatIndex ? NEXT_ACCENTS[accent] : accent,
      ),
    }),
  );

  return (
    <View style={styles.column}>
      <Grid columnCount={Math.ceil(accents.length / rowCount)} gap={SPACING.controlGap}>
        {accents.map((accent, beatIndex) => (
          <BeatPill
            key={beatIndex}
            beatIndex={beatIndex}
            accent={accent}
            pulseTimeSec={soundingBeat?.beatIndex === beatIndex ? soundingBeat.timeSec : null}
            size={rowCount > 1 ? "compact" : displaySize}
            onPress={cycleAccent}
          />
        ))}
      </Grid>
      <View style={styles.counter}>
        <BeatCounter beat={beat} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.controlGap },
  counter: { minHeight: 30, alignItems: "center", justifyContent: "center" },
  counterText: { fontVariant: ["tabular-nums"] },
});
