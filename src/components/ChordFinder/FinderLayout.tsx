import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { ControlRow } from "@/components/ui/ControlRow";
import { useLayout } from "@/hooks/useLayout";
import { clampToRange } from "@/lib/common/math";
import { HEADER_HEIGHT, SPACING } from "@/themes";
import type { VoicingArrangement } from "./types";
import { useSizeWithoutKeyboard } from "./useSizeWithoutKeyboard";

const MIN_STAGE_HEIGHT = 200;
const MAX_STAGE_HEIGHT = 560;
/** What shares the height with the stage: on a phone everything else, on a tablet the summary. */
const PHONE_CONTENT_HEIGHT = 336;
const TABLET_CONTENT_HEIGHT = 150;
const STAGE_COLUMN_FRACTION = 0.54;
const COLUMN_TOP_PADDING = 4;
/** The two columns share one page margin between them. */
const COLUMN_OVERLAP = SPACING.page;

interface FinderLayoutProps {
  bottomInset: number;
  search: ReactNode;
  summary: ReactNode;
  /** Shown only where there is room, on tablets. */
  details: ReactNode;
  controls: ReactNode;
  renderStage: (height: number) => ReactNode;
  renderVoicings: (arrangement: VoicingArrangement) => ReactNode;
}

function ScrollColumn({
  bottomPadding,
  children,
}: {
  bottomPadding: number;
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.columnContent, { paddingBottom: bottomPadding }]}
    >
      {children}
    </ScrollView>
  );
}

/** Arranges the finder: one column on a phone, and the stage beside the rest in a wide window. */
export function FinderLayout(props: FinderLayoutProps): ReactElement {
  const { bottomInset, search, summary, details, renderStage, renderVoicings } = props;
  const { width: windowWidth, height: windowHeight, hasTwoColumns, isShort } = useLayout();
  const { measuredSize, handleLayout } = useSizeWithoutKeyboard();
  const size = measuredSize ?? { width: windowWidth, height: windowHeight - HEADER_HEIGHT };
  const bottomPadding = bottomInset + SPACING.controlGap;
  const visibleHeight = size.height - bottomPadding;
  const stageColumnWidth = Math.round(size.width * STAGE_COLUMN_FRACTION);
  const controls = <ControlRow>{props.controls}</ControlRow>;

  function renderFittedStage(otherContentHeight: number): ReactNode {
    return renderStage(
      clampToRange(visibleHeight - otherContentHeight, MIN_STAGE_HEIGHT, MAX_STAGE_HEIGHT),
    );
  }

  const carouselColumn = (
    <ScrollColumn bottomPadding={bottomPadding}>
      {search}
      {!hasTwoColumns && renderFittedStage(PHONE_CONTENT_HEIGHT)}
      {summary}
      {renderVoicings({ kind: "carousel" })}
      {controls}
    </ScrollColumn>
  );
  const isTablet = hasTwoColumns && !isShort;

  return (
    <View style={styles.columns} onLayout={handleLayout}>
      {hasTwoColumns && (
        <View style={[styles.stageColumn, { width: stageColumnWidth }]}>
          <ScrollColumn bottomPadding={bottomPadding}>
            {renderFittedStage(isTablet ? TABLET_CONTENT_HEIGHT : COLUMN_TOP_PADDING)}
            {isTablet && summary}
            {isTablet && details}
          </ScrollColumn>
        </View>
      )}
      <View style={styles.mainColumn}>
        {isTablet ? (
          <>
            <View style={styles.columnContent}>
              {search}
              {controls}
            </View>
            {renderVoicings({
              kind: "grid",
              width: size.width - stageColumnWidth + COLUMN_OVERLAP,
              bottomPadding,
            })}
          </>
        ) : (
          carouselColumn
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  stageColumn: { marginRight: -COLUMN_OVERLAP },
  mainColumn: { flex: 1, minWidth: 0 },
  columnContent: { gap: 10, paddingHorizontal: SPACING.page, paddingTop: COLUMN_TOP_PADDING },
});
