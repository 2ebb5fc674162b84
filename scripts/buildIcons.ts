// Draws the icon, splash image and favicon into assets/images: a wren perched on guitar strings.
import { chromium } from "@playwright/test";
import { createLaunchOptions } from "./chromium";

const BACKGROUND_COLOR = "#1c1917";
const WREN_COLOR = "#fafaf9";
const STRING_COLOR = "#a8a29e";
const DOT_COLOR = "#ffd700";

const WREN_OUTLINE = `M 88 31.5 L 76.5 29 C 74 23 69 20.5 63.5 20.5 C 56 20.5 51.5 25.5 48.5 31.5
  C 46 36 42 38 37.5 37.5 L 29 14 C 28 11.5 25.5 11.5 23.5 12.5 L 18.5 15.5 C 16.5 17 16.5 19 17.3 21
  L 27 45 C 30 57 39 64 51 64 C 66 64 76 53 77 35.5 Z
  M 67.5 27.6 a 2.3 2.3 0 1 0 0.01 0 Z`;

const ARTWORK = `
  <g stroke="${STRING_COLOR}" stroke-linecap="round">
    <path d="M 12 73 H 88" stroke-width="1.4"/>
    <path d="M 12 81 H 88" stroke-width="2"/>
    <path d="M 12 89 H 88" stroke-width="2.6"/>
  </g>
  <path d="M 47 62 L 46 72 M 55 62 L 56 72" stroke="${WREN_COLOR}" stroke-width="2.2" stroke-linecap="round"/>
  <path d="${WREN_OUTLINE}" fill="${WREN_COLOR}" fill-rule="evenodd"/>
  <circle cx="72" cy="81" r="5" fill="${DOT_COLOR}"/>`;

const IMAGES = [
  { name: "icon", size: 1024, margin: 12, background: BACKGROUND_COLOR },
  { name: "adaptive-icon", size: 1024, margin: 42, background: "transparent" },
  { name: "splash-icon", size: 600, margin: 28, background: "transparent" },
  { name: "favicon", size: 96, margin: 0, background: BACKGROUND_COLOR },
];

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch(createLaunchOptions());
  for (const { name, size, margin, background } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const viewBox = `${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}`;
    await page.setContent(
      `<body style="margin:0;background:${background}"><svg style="display:block" viewBox="${viewBox}">${ARTWORK}</svg>`,
    );
    await page.screenshot({
      path: `assets/images/${name}.png`,
      omitBackground: background === "transparent",
    });
  }
  await browser.close();
}

void buildIcons();
