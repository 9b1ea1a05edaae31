import { getControl } from "./actions";

/**
 * Clicks "Need a minute" and returns the milliseconds until the first frame in which the circle
 * is visible and its scale differs from the previous frame's. It is timed inside the page.
 */
export const measureBreathingStart = (page) =>
  getControl(page, "Need a minute").evaluate(async (button) => {
    const startTime = performance.now();
    button.click();
    let previousTransform;
    for (;;) {
      await new Promise(requestAnimationFrame);
      const disc = document.querySelector("[data-testid=breathing-disc]");
      const transform = disc?.style.transform;
      if (
        previousTransform &&
        transform !== previousTransform &&
        disc.checkVisibility({ opacityProperty: true })
      ) {
        return performance.now() - startTime;
      }
      previousTransform = transform;
    }
  });
