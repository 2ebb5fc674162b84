import type { RouteDefinitions } from "@/navigation/routeDefinition";

export type TranscribeStackParams = {
  Transcribe: undefined;
};

export const transcribeStackRoutes: RouteDefinitions<TranscribeStackParams> = {
  Transcribe: {
    path: "transcribe",
    loadScreen: () => import("@/screens/Transcribe"),
    proToolId: "transcription",
  },
};
