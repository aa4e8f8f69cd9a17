import type { Page } from "@playwright/test";

const STEP_COUNT = 10;

/** Moves the fingers through `getTouchPoints(0)` to `getTouchPoints(10)`, and lifts them. */
export async function performGesture(
  page: Page,
  getTouchPoints: (stepIndex: number) => { x: number; y: number }[],
) {
  const devTools = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    devTools.send("Input.dispatchTouchEvent", { type, touchPoints });
  await dispatchTouch("touchStart", getTouchPoints(0));
  for (let stepIndex = 1; stepIndex <= STEP_COUNT; stepIndex++)
    await dispatchTouch("touchMove", getTouchPoints(stepIndex));
  await dispatchTouch("touchEnd", []);
}
