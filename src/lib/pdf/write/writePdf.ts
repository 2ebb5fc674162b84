import { PDFDocument, PDFName } from "@cantoo/pdf-lib";
import type { Job } from "@/lib/jobs/job";
import type { DocumentLayout, FontFiles } from "../types";
import { formatPageContent } from "./pageContent";
import { createShapeLibrary } from "./shapeLibrary";
import { createTypesetter } from "./typesetter";

export interface PdfFile {
  bytes: Uint8Array;
  /** Characters of the score's text that are printed as boxes, because no font has them. */
  missingCharacters: string[];
}

const CREATOR_NAME = "Fretwren";

export async function writePdf(
  layout: DocumentLayout,
  fontFiles: FontFiles,
  job: Job,
): Promise<PdfFile> {
  const { pages, pageWidth, pageHeight, pointsPerUnit } = layout;
  const pdf = await PDFDocument.create();
  pdf.setTitle(layout.title, { showInWindowTitleBar: true });
  pdf.setCreator(CREATOR_NAME);

  const { context } = pdf;
  const typesetter = await createTypesetter(pdf, fontFiles);
  const shapeLibrary = createShapeLibrary(context);
  const sharedResources = context.register(
    context.obj({ Font: typesetter.fontDictionary, XObject: shapeLibrary.xObjectDictionary }),
  );

  for (const [pageIndex, blocks] of pages.entries()) {
    await job.reportProgress(pageIndex / pages.length);
    const content = formatPageContent(blocks, layout, { typesetter, shapeLibrary });
    const { node } = pdf.addPage([pageWidth * pointsPerUnit, pageHeight * pointsPerUnit]);
    node.set(PDFName.Resources, sharedResources);
    node.set(PDFName.Contents, context.register(context.flateStream(content)));
  }

  const bytes = await pdf.save();
  await job.reportProgress(1);
  return { bytes, missingCharacters: Array.from(typesetter.missingCharacters) };
}
