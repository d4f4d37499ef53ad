import { expect, type Page, test } from '@playwright/test';
import { detectOnsets, getOnsetOffsetsMs } from '../support/detectOnsets';
import {
  getStreamCount,
  installAudioCapture,
  isAudioPlaying,
  readStreamPcm,
} from './support/audioCapture';
import { openApp } from './support/openApp';

test.beforeEach(({ page }) => installAudioCapture(page));

async function startMetronome(page: Page) {
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect.poll(() => isAudioPlaying(page)).toBe(true);
}

test('clicks fall on exact frames across a segment boundary', async ({ page }) => {
  await openApp(page, { metronome: { bpm: 40 } });

  await startMetronome(page);

  const onsets = detectOnsets(await readStreamPcm(page, 7));
  expect(onsets.map(({ frame }) => frame)).toEqual([4800, 76_800, 148_800, 220_800, 292_800]);
});

test('a tempo edit while playing reaches the output', async ({ page }) => {
  await openApp(page);
  await startMetronome(page);

  await page.getByRole('button', { name: '5 BPM faster' }).click();

  await expect.poll(() => getStreamCount(page)).toBe(2);
  expect(getOnsetOffsetsMs(detectOnsets(await readStreamPcm(page, 1.2)))).toEqual([0, 480, 960]);
});

test('Stop silences the output', async ({ page }) => {
  await openApp(page);
  await startMetronome(page);

  await page.getByRole('button', { name: 'Stop', exact: true }).click();

  await expect.poll(() => isAudioPlaying(page)).toBe(false);
});

test('a click set that fails to load plays the default set and shows a toast', async ({ page }) => {
  await page.route(/cowbell-.*\.wav/, (route) => route.abort());
  await openApp(page, { metronome: { soundSet: 'cowbell' } });

  await startMetronome(page);

  await expect(page.getByText('A sound could not be loaded.')).toBeVisible();
  expect(getOnsetOffsetsMs(detectOnsets(await readStreamPcm(page, 1)))).toEqual([0, 500]);
});
