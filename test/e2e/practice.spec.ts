import { expect, test } from '@playwright/test';
import { detectOnsets, getOnsetOffsetsMs } from '../support/detectOnsets';
import { installAudioCapture, readStreamPcm } from './support/audioCapture';
import { openApp } from './support/openApp';

const getCard = (page, title) => page.getByRole('group', { name: title, exact: true });
const getCursorX = async (page) => (await page.getByTestId('score-cursor').boundingBox()).x;

async function sumCategoryCounts(page) {
  const labels = await page
    .getByRole('button', { name: /, \d+ exercises$/ })
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel));
  return labels.reduce((sum, label) => sum + Number(/(\d+) exercises/.exec(label)[1]), 0);
}

test.beforeEach(async ({ page }) => {
  await installAudioCapture(page);
  await openApp(page);
  await page.getByRole('tab', { name: 'Practice' }).click();
});

test('acceptance check 7: the library lists 55 exercises, and the rudiment filter 40', async ({
  page,
}) => {
  await expect.poll(() => sumCategoryCounts(page)).toBe(55);

  await page.getByRole('radio', { name: 'Rudiments 40' }).click();

  await expect.poll(() => sumCategoryCounts(page)).toBe(40);
});

test.describe('in the flam category', () => {
  test.beforeEach(({ page }) => page.getByRole('button', { name: /^Flams,/ }).click());

  test('acceptance check 8: the PCM has a grace stroke 30 ms before each main stroke', async ({
    page,
  }) => {
    await getCard(page, 'Flam').getByRole('button', { name: 'Play' }).click();

    const onsets = detectOnsets(await readStreamPcm(page, 1.2));

    expect(getOnsetOffsetsMs(onsets)).toEqual([0, 30, 600, 630]);
  });

  test('acceptance check 8: the cursor moves right while the list stays still', async ({
    page,
  }) => {
    const card = getCard(page, 'Flam');
    await card.getByRole('button', { name: 'Play' }).hover();
    const cardBox = await card.boundingBox();

    await card.getByRole('button', { name: 'Play' }).click();
    await expect.poll(() => getCursorX(page), { intervals: [50] }).toBeLessThan(150);
    await expect.poll(() => getCursorX(page), { intervals: [50] }).toBeGreaterThan(250);

    expect(await card.boundingBox()).toEqual(cardBox);
  });

  test('starting a card stops the card that was playing', async ({ page }) => {
    await getCard(page, 'Flam').getByRole('button', { name: 'Play' }).click();

    await getCard(page, 'Flam Accent').getByRole('button', { name: 'Play' }).click();

    await expect(getCard(page, 'Flam').getByRole('button', { name: 'Play' })).toBeVisible();
  });

  test('the now-playing bar appears when the playing card scrolls away', async ({ page }) => {
    await getCard(page, 'Flam').getByRole('button', { name: 'Play' }).click();

    await getCard(page, 'Flamacue').scrollIntoViewIfNeeded();

    // The Metronome tab stays mounted behind this one, with a bar of its own.
    const focusedScreenElements = page.locator(':not([aria-hidden="true"] *)');
    await expect(page.getByText('Playing · 100 BPM').and(focusedScreenElements)).toBeInViewport();
  });

  test('the now-playing bar leads back to the playing card', async ({ page }) => {
    await getCard(page, 'Flam Tap').getByRole('button', { name: 'Play' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Settings' }).click();

    await page.getByRole('button', { name: 'Flam Tap' }).click();

    await expect(getCard(page, 'Flam Tap').getByRole('button', { name: 'Stop' })).toBeInViewport();
  });

  test('rotating twice returns to the same card', async ({ page }) => {
    await page.setViewportSize({ width: 844, height: 390 });
    await page.getByRole('button', { name: 'Pataflafla' }).click();

    await page.setViewportSize({ width: 390, height: 844 });

    await expect(getCard(page, 'Pataflafla')).toBeInViewport({ ratio: 0.9 });
  });
});
