// Writes assets/fonts: Inter and JetBrains Mono (both OFL), with the ♯, ♭ and ♮ that they lack.
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { createFont, type TTF } from "fonteditor-core";

/** x and y in thousandths of an em; a third element marks a quadratic control point. */
type Point = [number, number] | [number, number, "control"];

const OUTPUT_DIRECTORY = "assets/fonts";
const SIGN_WIDTH = 460;
const MONOSPACE_WIDTH = 600;

const FONTS = [
  { name: "Inter-Regular", source: "inter/400Regular/Inter_400Regular", stroke: 58 },
  { name: "Inter-SemiBold", source: "inter/600SemiBold/Inter_600SemiBold", stroke: 74 },
  { name: "Inter-Bold", source: "inter/700Bold/Inter_700Bold", stroke: 82 },
  {
    name: "JetBrainsMono-Medium",
    source: "jetbrains-mono/500Medium/JetBrainsMono_500Medium",
    stroke: 66,
  },
];

function drawStem(centerX: number, bottom: number, top: number, stroke: number): Point[] {
  const [left, right] = [centerX - stroke / 2, centerX + stroke / 2];
  return [
    [left, bottom],
    [left, top],
    [right, top],
    [right, bottom],
  ];
}

function drawSlantedBar(left: number, right: number, bottom: number, stroke: number): Point[] {
  const rise = (right - left) * 0.25;
  const top = bottom + stroke * 1.5;
  return [
    [left, bottom],
    [left, top],
    [right, top + rise],
    [right, bottom + rise],
  ];
}

function drawFlatBowl(stemX: number, stroke: number): Point[] {
  const innerX = 405 - stroke * 1.3;
  return [
    [stemX, 370],
    [190, 450, "control"],
    [270, 450],
    [405, 450, "control"],
    [405, 315],
    [405, 150, "control"],
    [stemX, -10],
    [stemX, stroke * 1.2],
    [innerX, 200, "control"],
    [innerX, 305],
    [innerX, 450 - stroke, "control"],
    [250, 450 - stroke],
    [185, 450 - stroke, "control"],
    [stemX, 370 - stroke * 1.3],
  ];
}

function drawSigns(stroke: number): Record<string, Point[][]> {
  return {
    "♯": [
      drawStem(155, -70, 740, stroke),
      drawStem(305, -20, 790, stroke),
      drawSlantedBar(40, 420, 120, stroke),
      drawSlantedBar(40, 420, 400, stroke),
    ],
    "♭": [drawStem(105, -10, 790, stroke), drawFlatBowl(105, stroke)],
    "♮": [
      drawStem(135, 150, 790, stroke),
      drawStem(325, -70, 560, stroke),
      drawSlantedBar(135, 325, 150, stroke),
      drawSlantedBar(135, 325, 410, stroke),
    ],
  };
}

function createGlyph(
  sign: string,
  outlines: Point[][],
  width: number,
  unitsPerEm: number,
): TTF.Glyph {
  const scaleToFontUnits = (value: number): number => Math.round((value * unitsPerEm) / 1000);
  const contours = outlines.map((outline) =>
    outline.map(([x, y, role]) => ({
      x: scaleToFontUnits(x + (width - SIGN_WIDTH) / 2),
      y: scaleToFontUnits(y),
      onCurve: role !== "control",
    })),
  );
  const xValues = contours.flat().map((point) => point.x);
  const yValues = contours.flat().map((point) => point.y);
  const codePoint = sign.charCodeAt(0);
  return {
    name: `uni${codePoint.toString(16).toUpperCase()}`,
    unicode: [codePoint],
    contours,
    advanceWidth: scaleToFontUnits(width),
    leftSideBearing: Math.min(...xValues),
    xMin: Math.min(...xValues),
    xMax: Math.max(...xValues),
    yMin: Math.min(...yValues),
    yMax: Math.max(...yValues),
  };
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const { name, source, stroke } of FONTS) {
  const sourceBytes = readFileSync(require.resolve(`@expo-google-fonts/${source}.ttf`));
  const font = createFont(sourceBytes, { type: "ttf", kerning: true });
  const { glyf: glyphs, head } = font.get();
  const width = name.includes("Mono") ? MONOSPACE_WIDTH : SIGN_WIDTH;
  // Appending keeps the existing glyph indices, which the kerning table refers to.
  for (const [sign, outlines] of Object.entries(drawSigns(stroke))) {
    glyphs.push(createGlyph(sign, outlines, width, head.unitsPerEm));
  }
  const outputBytes = font.write({ type: "ttf", kerning: true, toBuffer: true });
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.ttf`, outputBytes);
}
