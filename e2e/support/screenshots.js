import { AxeBuilder } from "@axe-core/playwright";
import path from "node:path";
import { maxFontScales, typography } from "../../client/constants/theme";
import { test as base, expect } from "./fixtures";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const ANIMATION_TIMEOUT_MS = 700;
const BLOCKING_IMPACTS = ["serious", "critical"];

/** A browser has no system font scale, so this scales the text as a phone does. */
const applyFontScale = (page, fontScale) => {
  const scalesByFontSize = Object.fromEntries(
    Object.entries(typography).map(([variant, { fontSize }]) => [
      fontSize,
      Math.min(fontScale, maxFontScales[variant] ?? fontScale),
    ]),
  );
  return page.evaluate((scales) => {
    const elements = [
      ...document.querySelectorAll("[dir=auto], span, input, textarea"),
    ]
      .filter((element) => !element.dataset.isScaled)
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return {
          element,
          fontFamily,
          fontSize: parseFloat(fontSize),
          lineHeight: parseFloat(lineHeight),
        };
      })
      .filter(
        ({ fontFamily, fontSize }) =>
          fontFamily.includes("Figtree") && fontSize in scales,
      );
    for (const { element, fontSize, lineHeight } of elements) {
      const scale = scales[fontSize];
      element.style.fontSize = `${fontSize * scale}px`;
      element.style.lineHeight = `${lineHeight * scale}px`;
      element.dataset.isScaled = "true";
    }
  }, scalesByFontSize);
};

const listAccessibilityViolations = async (page) => {
  // These two rules concern a browser's Tab key order, which the phone app does not have.
  const { violations } = await new AxeBuilder({ page })
    .disableRules(["scrollable-region-focusable", "aria-hidden-focus"])
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
    );
};

export const test = base.extend({
  safeAreaInsets: [{}, { option: true }],
  fontScale: [1, { option: true }],

  /** Provides `capture(name)`, which saves `screenshots/<size>/<name>.png` and checks the screen with axe-core. */
  capture: async (
    { page, safeAreaInsets, fontScale },
    provide,
    { project },
  ) => {
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", {
      insets: safeAreaInsets,
    });
    const size = project.name.replace("screenshots-", "");

    await provide(async (name) => {
      if (fontScale !== 1) {
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        await applyFontScale(page, fontScale);
      }
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, size, `${name}.png`),
      });
      if (size === "390") {
        expect
          .soft(
            await listAccessibilityViolations(page),
            `axe-core violations on ${name}`,
          )
          .toEqual([]);
      }
    });
  },
});

/** Scrolls the content under the middle of the viewport down by `distance` pixels. */
export const scrollDown = async (page, distance = 10_000) => {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
};
