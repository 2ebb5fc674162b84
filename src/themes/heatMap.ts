/** Weakest to strongest. Orange to blue stays distinct under colour blindness; labels use `onLayer`. */
export const HEAT_COLORS = ["#ee7330", "#fdb863", "#f3e7b8", "#a6d4ea", "#4f9fd8"];
