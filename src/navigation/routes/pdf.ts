import type { RouteDefinitions } from "@/navigation/routeDefinition";

export type PdfStackParams = {
  PdfExport: { scoreId: string };
};

export const pdfStackRoutes: RouteDefinitions<PdfStackParams> = {
  PdfExport: {
    path: "tabs/:scoreId/pdf",
    loadScreen: () => import("@/screens/PdfExport"),
    proToolId: "pdfExport",
  },
};
