import { memo, type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Drawing } from "@/components/Staff/Drawing";
import { useTranslation } from "@/hooks/useTranslation";
import type { DocumentLayout } from "@/lib/pdf/types";
import { SHADOWS } from "@/themes";
import { STAFF_COLORS_BY_SCHEME } from "@/themes/staff";

interface PagePreviewProps {
  layout: DocumentLayout;
  pageIndex: number;
  /** Points per staff unit. */
  scale: number;
}

/** Paper is white in both colour schemes. */
const PAPER_INKS = STAFF_COLORS_BY_SCHEME.light.inks;

export const PagePreview = memo(function PagePreview(props: PagePreviewProps): ReactElement {
  const { layout, pageIndex, scale } = props;
  const { pages, pageWidth, pageHeight, margin } = layout;
  const { t } = useTranslation();
  const blocks = pages[pageIndex];
  const drawings = useMemo(() => blocks.map((block) => block.drawBlock()), [blocks]);

  return (
    <View
      accessible
      role="img"
      aria-label={t("pdf.pageLabel", { page: pageIndex + 1, pageCount: pages.length })}
      style={[styles.page, { width: pageWidth * scale, height: pageHeight * scale }]}
    >
      {blocks.map((block, blockIndex) => (
        <View
          key={blockIndex}
          style={[styles.block, { left: margin * scale, top: block.top * scale }]}
        >
          <Drawing
            commands={drawings[blockIndex]}
            width={(pageWidth - 2 * margin) * scale}
            height={block.height * scale}
            scale={block.scale * scale}
            inks={PAPER_INKS}
          />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  page: {
    alignSelf: "center",
    backgroundColor: PAPER_INKS.background,
    boxShadow: SHADOWS.floating,
  },
  block: { position: "absolute", pointerEvents: "none" },
});
