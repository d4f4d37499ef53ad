import { expect, type Page, test } from '@playwright/test';
import { createSampleData } from '../../dev/sampleData/createSampleData';
import { openApp } from './support/openApp';

const EMPTY_MESSAGE = 'No presets yet. Save the current setup.';

async function openPresetsSheet(page: Page) {
  await page.getByRole('button', { name: /^Presets/ }).click();
}

function getPresetRow(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name},`) });
}

test('acceptance check 9: a preset survives a kill right after Save, and can be deleted', async ({
  page,
  context,
}) => {
  await openApp(page);
  await openPresetsSheet(page);
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();

  await page.getByRole('button', { name: 'Save as new preset' }).click();
  await page.getByLabel('Preset name').fill('Warmup');
  // A killed app gets no background event to flush on.
  await page.evaluate(() =>
    addEventListener('visibilitychange', (event) => event.stopPropagation(), { capture: true }),
  );
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.close();

  const relaunchedPage = await context.newPage();
  await openApp(relaunchedPage);
  await openPresetsSheet(relaunchedPage);
  await expect(getPresetRow(relaunchedPage, 'Warmup')).toBeVisible();

  await relaunchedPage.getByRole('button', { name: 'Actions for Warmup' }).click();
  await relaunchedPage.getByRole('button', { name: 'Delete' }).click();
  await expect(relaunchedPage.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test.describe('swiping a preset to the left', () => {
  test.use({ hasTouch: true });

  async function swipeFirstRow(page: Page, distancePoints: number) {
    await openApp(page, createSampleData({ language: 'en' }));
    await openPresetsSheet(page);
    const row = getPresetRow(page, 'Warm-up');
    await row.click({ trial: true });
    const { x, y } = await row.evaluate((element) => {
      const { right, top } = element.getBoundingClientRect();
      return { x: right - 10, y: top + 30 };
    });
    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
    for (let travel = 5; travel <= distancePoints; travel += 5) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x: x - travel, y }],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  test('deletes it past the threshold, with Undo', async ({ page }) => {
    await swipeFirstRow(page, 200);
    await expect(page.getByText('5 presets')).toBeVisible();

    await page.getByRole('button', { name: 'Undo' }).click();

    await expect(getPresetRow(page, 'Warm-up')).toBeInViewport({ ratio: 1 });
  });

  test('neither deletes nor opens it short of the threshold', async ({ page }) => {
    await swipeFirstRow(page, 60);

    await expect(getPresetRow(page, 'Warm-up')).toBeInViewport({ ratio: 1 });
    await expect(getPresetRow(page, 'Warm-up')).not.toContainText('In use');
  });
});
