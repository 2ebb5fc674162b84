export const VIEW_MODES = ["both", "tab", "notation"] as const;

/** Which staves a fretted track shows. A drum track always shows the drum staff. */
export type ViewMode = (typeof VIEW_MODES)[number];
