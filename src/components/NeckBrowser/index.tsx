import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { SceneNeck, type SceneNeckProps } from "@/components/SceneNeck";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useLayout } from "@/hooks/useLayout";
import { createStyles, SPACING } from "@/themes";

/** In a lower window, a neck with tappable cells would leave no room for the rest. */
const TAPPABLE_NECK_MIN_HEIGHT = 700;

interface NeckBrowserProps extends Pick<SceneNeckProps, "scene" | "labelStyle" | "playback"> {
  /** Stays in view under the neck. */
  controls: ReactNode;
  children: ReactNode;
}

/** Keeps a neck in view while a list scrolls below it, or beside it in a landscape window. */
export function NeckBrowser({ controls, children, ...neckProps }: NeckBrowserProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useLayout();
  const paddingBottom = useBottomInset() + SPACING.page;
  const isLandscape = width > height;
  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <View style={[styles.stage, isLandscape ? styles.sideStage : styles.topStage]}>
        <SceneNeck {...neckProps} isCompact={height < TAPPABLE_NECK_MIN_HEIGHT} />
        <View style={styles.controls}>{controls}</View>
      </View>
      <ScrollView style={styles.fill} contentContainerStyle={[styles.list, { paddingBottom }]}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  stage: { paddingHorizontal: SPACING.page, paddingTop: 4 },
  topStage: { borderBottomWidth: 1, borderBottomColor: colors.cardOutline },
  sideStage: { width: "55%", paddingRight: 0 },
  controls: { flexDirection: "row", alignItems: "center", gap: 4, paddingVertical: 6 },
  list: { gap: SPACING.cardGap, padding: SPACING.page, paddingTop: SPACING.cardGap },
}));
