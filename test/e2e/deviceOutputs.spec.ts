import { expect, type Page, test } from '@playwright/test';
import type { MetronomeState } from '../../src/types/metronome';
import { openApp } from './support/openApp';

// At this size the inspector does not cover the tempo controls.
test.use({ viewport: { width: 1440, height: 900 } });

/** Starts the production engine by voice at 140 BPM, and returns the inspector's panel. */
async function startByVoice(page: Page, metronome: Partial<MetronomeState>) {
  await openApp(page, { metronome });
  await page.keyboard.press('Alt+KeyI');
  const inspector = page.getByRole('dialog', { name: 'Inspector' });
  await inspector.getByRole('radio', { name: 'Connected' }).click();
  await inspector.getByRole('button', { name: 'Say start' }).click();
  return inspector;
}

test('a build step reaches the watch while live status shows the range', async ({ page }) => {
  const build = { on: true, stepBpm: 1, everyBars: 1, targetBpm: 300 };

  const inspector = await startByVoice(page, { hapticsWatch: true, build });

  await expect(inspector).toContainText('141 BPM | 4/4 | >xxx');
  await expect(inspector).toContainText('Metronome | 140 → 300 BPM');
});

test('a tempo change during playback reaches live status', async ({ page }) => {
  const inspector = await startByVoice(page, {});

  await page.getByRole('button', { name: '5 BPM faster' }).click();

  await expect(inspector).toContainText('Metronome | 145 BPM');
});

test('a call stops playback and says why', async ({ page }) => {
  const inspector = await startByVoice(page, {});

  await inspector.getByRole('button', { name: 'Incoming call' }).click();

  await expect(page.getByText('Playback stopped for a call or another app.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
});
