// Renders the SVG files in dev/icons to the images in client/assets.
import { chromium } from "@playwright/test";
import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import playwrightConfig from "../playwright.config.js";

const ALTERNATE_ICONS = ["daybreak", "blush", "moonlight", "plain"];

// Android shows the central 72 of an adaptive icon's 108 dp, so the sources draw 256 units past each edge.
const ADAPTIVE = { size: 432, viewBox: "-256 -256 1536 1536" };
const MONOCHROME = { ...ADAPTIVE, isTransparent: true };

/** Each image is [source name, output path, options]. */
const IMAGES = [
  ["sunrise", "icon.png"],
  ["sunrise", "adaptive-icon.png", ADAPTIVE],
  ["sunrise", "splash-icon.png", { isTransparent: true, borderRadius: "50%" }],
  ["sunrise-glyph", "monochrome-icon.png", MONOCHROME],
  [
    "sunrise-glyph",
    "notification-icon.png",
    { size: 96, viewBox: "144 150 736 736", isTransparent: true },
  ],
  ["plain-glyph", "icons/plain-monochrome.png", MONOCHROME],
  ...ALTERNATE_ICONS.flatMap((name) => [
    [name, `icons/${name}.png`],
    [name, `icons/${name}-adaptive.png`, ADAPTIVE],
  ]),
  ...["sunrise", ...ALTERNATE_ICONS].map((name) => [
    name,
    `icons/${name}-preview.jpg`,
    { size: 288, quality: 90 },
  ]),
];

const resolvePath = (relativePath) =>
  fileURLToPath(new URL(relativePath, import.meta.url));

const renderImage = async (page, [sourceName, outputPath, options = {}]) => {
  const {
    size = 1024,
    viewBox = "0 0 1024 1024",
    borderRadius = "0",
    isTransparent = false,
    quality,
  } = options;
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<style>svg { position: fixed; inset: 0; border-radius: ${borderRadius} }</style>
    ${await readFile(resolvePath(`icons/${sourceName}.svg`), "utf8")}`,
  );
  await page
    .locator("svg")
    .evaluate((svg, value) => svg.setAttribute("viewBox", value), viewBox);
  await page.screenshot({
    path: resolvePath(`../client/assets/${outputPath}`),
    omitBackground: isTransparent,
    quality,
  });
};

const browser = await chromium.launch(playwrightConfig.use.launchOptions);
try {
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await renderImage(page, image);
  }
} finally {
  await browser.close();
}
