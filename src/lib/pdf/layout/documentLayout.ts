import { computeSum } from "@/lib/common/math";
import { layOutTrack } from "@/lib/engraving/layout/trackLayout";
import type { Block, DocumentLayout, PaperSize, PdfInput, PlacedBlock } from "../types";
import { createChordBoxBlocks } from "./chordBoxBlocks";
import { createFooterBlock, createHeadingBlock } from "./textBlocks";
import { listTrackChords } from "./trackChords";

const PAPER_POINTS: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
};
/** Gives a staff 7.3 mm high, the usual size for a part. */
const POINTS_PER_UNIT = 0.52;
/** In staff units; about 14 mm. */
const MARGIN = 76;
const FOOTER_HEIGHT = 10;
const MAX_BLOCK_GAP = 36;

function createPartBlocks(input: PdfInput, trackIndex: number, width: number): Block[] {
  const { score, tunings, viewMode, includeChordBoxes, leftHanded, drawSystem } = input;
  const track = score.tracks[trackIndex];
  const { style, systems } = layOutTrack({ score, trackIndex, tunings, viewMode, width });
  const hasChordBoxes = includeChordBoxes && style.clef === "treble";
  const chords = hasChordBoxes ? listTrackChords(track, style.instrument) : [];
  return [
    createHeadingBlock(input, track, width),
    ...createChordBoxBlocks(chords, leftHanded, width),
    ...systems.map((system) => ({
      height: system.height * system.scale,
      scale: system.scale,
      drawBlock: () => drawSystem(system),
    })),
  ];
}

function splitIntoPages(blocks: readonly Block[], contentHeight: number): Block[][] {
  const pages: Block[][] = [];
  let remainingHeight = 0;
  for (const block of blocks) {
    if (block.height > remainingHeight) {
      pages.push([]);
      remainingHeight = contentHeight;
    }
    pages[pages.length - 1].push(block);
    remainingHeight -= block.height;
  }
  return pages;
}

/** Spreads `blocks` down the page, unless that would leave them far apart. */
function placeBlocks(blocks: readonly Block[], contentHeight: number): PlacedBlock[] {
  const unusedHeight = contentHeight - computeSum(blocks.map(({ height }) => height));
  const gap = Math.min(MAX_BLOCK_GAP, unusedHeight / blocks.length);
  let nextTop = MARGIN;
  return blocks.map((block) => {
    const top = nextTop;
    nextTop += block.height + gap;
    return { ...block, top };
  });
}

/** Lays out the pages that the preview shows and the PDF holds. It draws no music yet. */
export function layOutDocument(input: PdfInput): DocumentLayout {
  const { score, trackIndices, paperSize, t } = input;
  const pageWidth = PAPER_POINTS[paperSize].width / POINTS_PER_UNIT;
  const pageHeight = PAPER_POINTS[paperSize].height / POINTS_PER_UNIT;
  const contentWidth = pageWidth - 2 * MARGIN;
  const contentHeight = pageHeight - 2 * MARGIN - FOOTER_HEIGHT;

  const partPages = trackIndices.flatMap((trackIndex) => {
    const partName = t("pdf.partName", {
      title: score.title,
      track: score.tracks[trackIndex].name,
    });
    const partBlocks = createPartBlocks(input, trackIndex, contentWidth);
    return splitIntoPages(partBlocks, contentHeight).map((blocks) => ({ partName, blocks }));
  });
  const pages = partPages.map(({ partName, blocks }, pageIndex) => {
    const pageLabel = t("pdf.pageLabel", { page: pageIndex + 1, pageCount: partPages.length });
    const footer = createFooterBlock(partName, pageLabel, contentWidth);
    return [...placeBlocks(blocks, contentHeight), { ...footer, top: MARGIN + contentHeight }];
  });
  return {
    title: score.title,
    pointsPerUnit: POINTS_PER_UNIT,
    pageWidth,
    pageHeight,
    margin: MARGIN,
    pages,
  };
}
