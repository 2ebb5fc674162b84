export const PRO_TOOL_IDS = [
  "transcription",
  "stemRemover",
  "pdfExport",
  "grooveLibrary",
  "customDrills",
] as const;
export type ProToolId = (typeof PRO_TOOL_IDS)[number];

export const FREE_OPEN_COUNT = 3;

export interface ProState {
  unlocked: boolean;
  purchaseId?: string;
  /** How many free opens of each tool are spent. */
  trialOpens: Partial<Record<ProToolId, number>>;
}

export function getRemainingOpenCount(proState: ProState, toolId: ProToolId): number {
  return FREE_OPEN_COUNT - (proState.trialOpens[toolId] ?? 0);
}

export function canOpenTool(proState: ProState, toolId: ProToolId): boolean {
  return proState.unlocked || getRemainingOpenCount(proState, toolId) > 0;
}
