import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Grid } from "@/components/ui/Grid";
import { Touchable } from "@/components/ui/Touchable";
import type { KeyChord } from "@/lib/theory/keys";
import { applyOpacity, RADII } from "@/themes";
import { FUNCTION_COLORS } from "@/themes/harmony";

interface KeyChordGridProps {
  chords: readonly KeyChord[];
  getAccessibleName: (chord: KeyChord) => string;
  onPressChord: (chord: KeyChord) => void;
  disabled?: boolean;
}

/** A button for each chord of a key, tinted by its function. */
export function KeyChordGrid(props: KeyChordGridProps): ReactElement {
  const { chords, getAccessibleName, onPressChord, disabled } = props;
  return (
    <Grid columnCount={4} gap={6}>
      {chords.map((chord) => (
        <Touchable
          key={chord.name}
          shrinksOnPress
          aria-label={getAccessibleName(chord)}
          disabled={disabled}
          onPress={() => onPressChord(chord)}
          style={[
            styles.chord,
            { backgroundColor: applyOpacity(FUNCTION_COLORS[chord.harmonicFunction], 0.2) },
          ]}
        >
          <AppText variant="button" centered>
            {chord.label}
          </AppText>
          <AppText variant="mono" centered>
            {chord.numeral}
          </AppText>
        </Touchable>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  chord: { flexGrow: 1, justifyContent: "center", minHeight: 56, borderRadius: RADII.row },
});
