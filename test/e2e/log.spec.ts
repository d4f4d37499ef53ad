import { expect, type Page, test } from '@playwright/test';
import { createSampleData } from '../../dev/sampleData/createSampleData';
import { createLogEntry } from '../fixtures/userData';
import { openApp } from './support/openApp';
import { recordErrors } from './support/recordErrors';

async function openLogTab(page: Page, seed?: Parameters<typeof openApp>[1]) {
  await openApp(page, seed);
  await page.getByRole('tab', { name: 'Log' }).click();
}

/** Waits for the end of the slide, since a click on a moving control can miss it. */
async function openSheet(page: Page, buttonName: string) {
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 1 });
}

async function openNewEntry(page: Page) {
  await openSheet(page, 'Log session');
  await page.getByRole('radio', { name: 'Single Stroke Roll' }).click();
}

for (const [localTime, timezoneId, now] of [
  ['12:00', 'UTC', '2027-01-09T12:00Z'],
  ['07:00', 'Asia/Tokyo', '2027-01-08T22:00Z'],
  ['23:30', 'America/Los_Angeles', '2027-01-10T07:30Z'],
] as const) {
  test.describe(`at ${localTime} in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('acceptance check 10: an entry is edited from 140 to 150 BPM and refuses a future date', async ({
      page,
    }) => {
      await page.clock.setSystemTime(now);
      await openLogTab(page);
      const bpmField = page.getByRole('textbox', { name: 'Highest BPM' });
      const saveButton = page.getByRole('button', { name: 'Save' });

      await openNewEntry(page);
      await bpmField.fill('140');
      await saveButton.click();
      await expect(page.getByRole('dialog')).toBeHidden();

      await openSheet(page, 'Single Stroke Roll, 140 BPM');
      await bpmField.fill('150');
      await saveButton.click();
      await expect(page.getByRole('dialog')).toBeHidden();
      await expect(page.getByRole('button', { name: 'Show progress' })).toContainText('150');

      await openSheet(page, 'Single Stroke Roll, 150 BPM');
      await page.getByRole('button', { name: 'Next day' }).click();
      await saveButton.click();
      await expect(page.getByText('The date cannot be in the future.')).toBeVisible();

      await page.reload();
      await page.getByRole('tab', { name: 'Log' }).click();
      await expect(page.getByRole('heading', { name: 'Today, Sat 9 Jan' })).toBeVisible();
      await expect(page.getByRole('button', { name: 'Show progress' })).toContainText('150');
    });
  });
}

test('a double tap on Save adds one entry and stays on the Log tab', async ({ page }) => {
  await openLogTab(page);
  await openNewEntry(page);

  await page.getByRole('button', { name: 'Save' }).dblclick();

  await expect(page.getByRole('button', { name: /^Single Stroke Roll, .* 10 min$/ })).toBeVisible();
});

test('in the space above a keyboard, Save is in view and scrolls to the invalid field', async ({
  page,
}) => {
  await openLogTab(page);
  await openNewEntry(page);
  await page.setViewportSize({ width: 320, height: 330 });
  await page.getByRole('textbox', { name: 'Minutes' }).fill('0');
  await page.getByRole('textbox', { name: 'Note' }).fill('Stayed relaxed');
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Enter 1 to 600 minutes.')).toBeInViewport({ ratio: 1 });
});

test('tapping the start of the chart reads out the first session', async ({ page }) => {
  const log = [
    createLogEntry({ id: 'first', date: '2025-11-25', maxBpm: 64 }),
    createLogEntry({ id: 'last', date: '2025-12-25', maxBpm: 90 }),
  ];
  await openLogTab(page, { log });
  await page.getByRole('button', { name: 'Show progress' }).first().click();

  await page.getByRole('img', { name: 'Chart of' }).click({ position: { x: 45, y: 80 } });

  await expect(page.getByText('64 BPM · Tue 25 Nov 2025')).toBeVisible();
});

// The sample log cycles through eight exercises.
for (const [pointCount, logEntryCount] of [
  [1, 8],
  [2, 16],
  [2500, 20_000],
]) {
  test(`a chart of ${pointCount} practice days logs no console error`, async ({ page }) => {
    const errors = recordErrors(page);
    await openLogTab(page, createSampleData({ language: 'en', logEntryCount }));

    await page.getByRole('button', { name: 'Show progress' }).first().click();

    await expect(page.getByRole('img', { name: 'Chart of' })).toBeVisible();
    expect(errors).toEqual([]);
  });
}
