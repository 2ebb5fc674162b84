/** The 3D scene's surfaces, the same in both themes. `gloss` runs from 0 (matt) to 1 (lacquer). */
export const WOODS = {
  mahogany: { lightColor: "#9c5630", darkColor: "#632e19", gloss: 0.7 },
  rosewood: { lightColor: "#70482f", darkColor: "#301c14", gloss: 0.1 },
  ebony: { lightColor: "#44271a", darkColor: "#1a0f0b", gloss: 0.2 },
};

export const TRIMS = {
  bone: { color: "#dfd1b2", metalness: 0, iridescence: 0 },
  pearl: { color: "#e9ecec", metalness: 0.15, iridescence: 0.16 },
  nickel: { color: "#f0ede6", metalness: 0.8, iridescence: 0 },
  capo: { color: "#4a4e55", metalness: 0.5, iridescence: 0 },
};

export const STRING_COLORS = { plain: "#e6e6e4", wound: "#dfbf8c" };

export const HAND_COLORS = { skin: "#d6a283", flushedSkin: "#d08a74", nail: "#e2b2a4" };

/** Markers lie over wood and skin, so their colours do not follow the theme. */
export const MARKER_COLORS = {
  fingerFill: "#ffffff",
  fingerLabel: "#1c1917",
  signFill: "#1c1917",
  signStroke: "#ffffff",
  rim: "rgba(0,0,0,0.35)",
};
