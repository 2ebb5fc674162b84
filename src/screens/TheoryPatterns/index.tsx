import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { KeyPicker } from "@/components/KeyPicker";
import { NeckBrowser } from "@/components/NeckBrowser";
import { BrowserGrid } from "@/components/NeckBrowser/BrowserGrid";
import { LabelStyleControl } from "@/components/NeckControls/LabelStyleControl";
import { PlayButton } from "@/components/NeckControls/PlayButton";
import { AppText } from "@/components/ui/AppText";
import { Screen } from "@/components/ui/Screen";
import { useRouteParams } from "@/hooks/useAppNavigation";
import { useNeckView } from "@/hooks/useNeckView";
import { useStableCallback } from "@/hooks/useStableCallback";
import { useStepPlayback } from "@/hooks/useStepPlayback";
import { useTranslation } from "@/hooks/useTranslation";
import {
  formatPatternName,
  type Pattern,
  PATTERN_CATEGORIES,
  PATTERNS_BY_CATEGORY,
} from "@/lib/theory/patterns";
import { getKeyMode } from "@/lib/theory/spelling";
import { createPatternScene } from "@/lib/trainer/modeScenes";
import { PatternCard } from "./PatternCard";

export default function TheoryPatternsScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useRouteParams<"TheoryPatterns">();
  const { view, instrument, updateView } = useNeckView();
  const playback = useStepPlayback("theory-patterns");
  const [selectedId, setSelectedId] = useState<string>();

  const category = PATTERN_CATEGORIES.find((name) => name === params.category) ?? "scales";
  const patterns = PATTERNS_BY_CATEGORY[category];
  const selectedPattern = patterns.find(({ id }) => id === selectedId) ?? patterns[0];
  const scene = useMemo(
    () => createPatternScene(instrument, view.tonic, selectedPattern.id),
    [instrument, view.tonic, selectedPattern],
  );

  const selectPattern = useStableCallback((pattern: Pattern) => {
    setSelectedId(pattern.id);
    playback.playSteps(createPatternScene(instrument, view.tonic, pattern.id).steps);
  });

  function changeTonic(tonic: string): void {
    playback.stopPlayback();
    updateView({ tonic });
  }

  const keyPicker = (
    <KeyPicker
      tonic={scene.key.root}
      mode={getKeyMode(scene.key.intervals)}
      onChange={changeTonic}
    />
  );
  const controls = (
    <>
      <AppText variant="cardTitle" numberOfLines={2} style={styles.patternName}>
        {formatPatternName(scene.key.root, selectedPattern)}
      </AppText>
      <LabelStyleControl />
      <PlayButton playback={playback} steps={scene.steps} isIconOnly />
    </>
  );

  return (
    <Screen title={t(`theory.categories.${category}`)} headerActions={keyPicker} scrollable={false}>
      <NeckBrowser
        scene={scene}
        labelStyle={view.labelStyle}
        playback={playback}
        controls={controls}
      >
        <BrowserGrid>
          {patterns.map((pattern) => (
            <PatternCard
              key={pattern.id}
              pattern={pattern}
              tonic={view.tonic}
              isSelected={pattern === selectedPattern}
              onSelect={selectPattern}
            />
          ))}
        </BrowserGrid>
      </NeckBrowser>
    </Screen>
  );
}

const styles = StyleSheet.create({
  patternName: { flex: 1 },
});
