import type { Page } from '@playwright/test';
import { type AppSeed, getSeedValues } from '../../support/appSeed';

/** Opens the preview. Storage is seeded once, so `page.reload()` acts as a relaunch. */
export async function openApp(
  page: Page,
  { fontScale = 1, ...seed }: AppSeed & { fontScale?: number } = {},
) {
  await page.addInitScript((values) => {
    if (sessionStorage.getItem('isSeeded')) return;
    sessionStorage.setItem('isSeeded', 'true');
    for (const [key, value] of Object.entries(values)) localStorage.setItem(key, value);
  }, getSeedValues(seed));
  await page.goto(`/?fontScale=${fontScale}`);
  await page.getByRole('tablist').waitFor();
}
