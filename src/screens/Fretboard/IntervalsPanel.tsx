import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { PatternSummary } from "@/components/NeckControls/PatternSummary";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Grid } from "@/components/ui/Grid";
import { useNeckView } from "@/hooks/useNeckView";
import { findPattern, INTERVALS } from "@/lib/theory/patterns";
import type { ModeScene } from "@/lib/trainer/modeScenes";
import { MIN_TARGET_SIZE } from "@/themes";

export const IntervalsPanel = memo(function IntervalsPanel({
  scene,
}: {
  scene: ModeScene;
}): ReactElement {
  const { view, updateView } = useNeckView();
  const interval = findPattern(view.intervalId);
  return (
    <>
      <Grid columnCount={6} gap={4}>
        {INTERVALS.map(({ id, name, shortName }) => (
          <Chip
            key={id}
            label={shortName}
            aria-label={name}
            selected={id === interval.id}
            onPress={() => updateView({ intervalId: id })}
            style={styles.chip}
          />
        ))}
      </Grid>
      <Card>
        <PatternSummary
          title={interval.name}
          noteSet={scene.key}
          description={interval.description}
        />
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  chip: { minWidth: MIN_TARGET_SIZE, paddingHorizontal: 0 },
});
