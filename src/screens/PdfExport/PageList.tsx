import { type ReactElement, useState } from "react";
import { FlatList, View } from "react-native";
import type { DocumentLayout } from "@/lib/pdf/types";
import { createStyles, MAX_COLUMN_WIDTH, RADII, SPACING } from "@/themes";
import { PagePreview } from "./PagePreview";

const PAGE_GAP = SPACING.cardGap;

/** Shows the pages of `layout`, and engraves only those in or next to the view. */
export function PageList({ layout }: { layout: DocumentLayout }): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const scale = Math.min(MAX_COLUMN_WIDTH, width - 2 * PAGE_GAP) / layout.pageWidth;
  const rowHeight = layout.pageHeight * scale + PAGE_GAP;

  return (
    <View style={styles.stage} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {scale > 0 && (
        <FlatList
          tabIndex={0}
          data={layout.pages}
          initialNumToRender={1}
          maxToRenderPerBatch={1}
          windowSize={2}
          contentContainerStyle={styles.content}
          getItemLayout={(_, index) => ({
            index,
            length: rowHeight,
            offset: PAGE_GAP + index * rowHeight,
          })}
          renderItem={({ index }) => (
            <View style={{ height: rowHeight }}>
              <PagePreview layout={layout} pageIndex={index} scale={scale} />
            </View>
          )}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stage: {
    flex: 1,
    overflow: "hidden",
    borderRadius: RADII.card,
    backgroundColor: colors.recessed,
  },
  content: { paddingTop: PAGE_GAP },
}));
