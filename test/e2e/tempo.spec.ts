import { expect, test } from '@playwright/test';
import { openApp } from './support/openApp';

const getTempoField = (page) => page.getByRole('textbox', { name: 'Enter Tempo' });

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('acceptance check 1: typing 500 shows 400 and a toast that names the limit', async ({
  page,
}) => {
  await openApp(page);
  const { x, y } = await getCenter(getTempoField(page));

  await page.mouse.click(x, y);
  await expect(getTempoField(page)).toBeFocused();
  await page.keyboard.type('500\n');

  await expect(page.getByText('Tempo can be at most 400')).toBeVisible();
  await expect(getTempoField(page)).toHaveValue('400');
});

test('acceptance check 2: four taps 0.5 s apart give 120', async ({ page }) => {
  await openApp(page, { metronome: { bpm: 90 } });
  const center = await getCenter(page.getByRole('button', { name: 'Tap tempo' }));
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;

  // Explicit event timestamps make the intervals independent of the machine's load.
  for (const offsetSeconds of [0, 0.5, 1, 1.5]) {
    const event = {
      ...center,
      button: 'left',
      clickCount: 1,
      timestamp: startSeconds + offsetSeconds,
    };
    await session.send('Input.dispatchMouseEvent', { ...event, type: 'mousePressed' });
    await session.send('Input.dispatchMouseEvent', { ...event, type: 'mouseReleased' });
  }

  await expect(getTempoField(page)).toHaveValue('120');
});

test('dragging the tempo 80 pt upward adds 10 BPM', async ({ page }) => {
  await openApp(page);
  const { x, y } = await getCenter(getTempoField(page));

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y - 80, { steps: 10 });
  await page.mouse.up();

  await expect(getTempoField(page)).toHaveValue('130');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a tap on the dial lets a tempo be typed', async ({ page }) => {
    await openApp(page);
    const field = getTempoField(page);

    // The dial's gesture view covers the field.
    await field.tap({ force: true });
    await page.keyboard.type('90\n');

    await expect(field).toHaveValue('90');
  });
});
