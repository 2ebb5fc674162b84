import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ChordSizeControl } from "@/components/KeyChordControls/ChordSizeControl";
import { FunctionBadge } from "@/components/KeyChordControls/FunctionBadge";
import { useKeyChordSheet } from "@/components/KeyChordControls/useKeyChordSheet";
import { VoicingRow } from "@/components/KeyChordControls/VoicingRow";
import { KeyPicker } from "@/components/KeyPicker";
import { KeyModeControl } from "@/components/KeyPicker/KeyModeControl";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ControlRow } from "@/components/ui/ControlRow";
import { Grid } from "@/components/ui/Grid";
import { Icon } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { useLayout } from "@/hooks/useLayout";
import { useNeckView } from "@/hooks/useNeckView";
import { useTranslation } from "@/hooks/useTranslation";
import { type ChordSize, type KeyChord, listKeyChords } from "@/lib/theory/keys";
import { getViewKey } from "@/lib/trainer/neckView";
import { SPACING } from "@/themes";

export default function KeyChordsScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasTwoColumns } = useLayout();
  const { view, updateView } = useNeckView();
  const { openChord, sheet } = useKeyChordSheet();
  const [size, setSize] = useState<ChordSize>("triads");
  const chords = useMemo(
    () => listKeyChords(view.tonic, view.keyMode, size),
    [view.tonic, view.keyMode, size],
  );
  // Each card generates voicings, so the cards render after the controls have responded.
  const renderedChords = useDeferredValue(chords, []);

  function renderChord(chord: KeyChord): ReactElement {
    const { name, label, numeral, harmonicFunction } = chord;
    return (
      <Card
        key={name}
        aria-label={[label, numeral, t(`theory.functions.${harmonicFunction}`)].join(", ")}
        onPress={() => openChord(chord)}
      >
        <View style={styles.titleRow}>
          <AppText variant="mono" color="textSecondary" style={styles.numeral}>
            {numeral}
          </AppText>
          <AppText variant="title" style={styles.name}>
            {label}
          </AppText>
          <FunctionBadge harmonicFunction={harmonicFunction} />
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </View>
        <VoicingRow chordName={name} />
      </Card>
    );
  }

  const keyPicker = (
    <KeyPicker
      tonic={getViewKey(view).root}
      mode={view.keyMode}
      onChange={(tonic) => updateView({ tonic })}
    />
  );
  return (
    <Screen title={t("theory.keyChords.title")} headerActions={keyPicker} wide>
      <ControlRow>
        <KeyModeControl mode={view.keyMode} onChange={(keyMode) => updateView({ keyMode })} />
        <ChordSizeControl size={size} onChange={setSize} />
      </ControlRow>
      <Grid columnCount={hasTwoColumns ? 2 : 1}>{renderedChords.map(renderChord)}</Grid>
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.controlGap },
  numeral: { minWidth: 32 },
  name: { flex: 1 },
});
