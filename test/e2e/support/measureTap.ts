import type { Locator } from '@playwright/test';

/** A finger rests on the screen for about this long. */
const TOUCH_DURATION_MS = 100;

/** Runs in the page. A task posted in an animation frame runs once that frame is painted. */
function observeTap(control: Element, resultSelector: string) {
  const waitForEvent = (type) =>
    new Promise<Event>((resolve) => addEventListener(type, resolve, { once: true, capture: true }));
  const waitForFrame = () => new Promise(requestAnimationFrame);

  async function measureUntil(eventType, isDone) {
    const { timeStamp } = await waitForEvent(eventType);
    do await waitForFrame();
    while (!isDone());
    await scheduler.postTask(() => undefined, { priority: 'user-blocking' });
    return performance.now() - timeStamp;
  }

  const restingHtml = control.outerHTML;
  const hasResult = () => document.querySelector(resultSelector);
  window.tapTimings = Promise.all([
    measureUntil('pointerdown', () => control.outerHTML !== restingHtml || hasResult()),
    measureUntil('pointerup', hasResult),
  ]);
}

/**
 * Returns the time from touch-down to the first visible response, and from release to the first
 * frame that contains `resultSelector`.
 */
export async function measureTap(control: Locator, resultSelector: string) {
  const page = control.page();
  await control.hover();
  await control.evaluate(observeTap, resultSelector);
  await page.mouse.down();
  await page.waitForTimeout(TOUCH_DURATION_MS);
  await page.mouse.up();
  await page.waitForFunction((selector) => document.querySelector(selector), resultSelector);
  const [feedbackMs, resultMs] = await page.evaluate(() => window.tapTimings);
  return { feedbackMs, resultMs };
}
