import { expect, type Page, test } from '@playwright/test';
import { createMetronomeState, type MetronomeOverrides } from '../support/createMetronomeState';
import { detectOnsets, getOnsetOffsetsMs } from '../support/detectOnsets';
import { installAudioCapture, readStreamPcm } from './support/audioCapture';
import { openApp } from './support/openApp';

/** Between the attack levels of a normal beat and an accent at the default volumes. */
const MIN_ACCENT_LEVEL = 0.85;

test.beforeEach(({ page }) => installAudioCapture(page));

async function pressControl(page: Page, role: 'button' | 'radio' | 'switch', name: string) {
  await page.getByRole(role, { name, exact: true }).click();
}

async function openSheet(page: Page, title: string, overrides?: MetronomeOverrides) {
  await openApp(page, { metronome: createMetronomeState(overrides) });
  await pressControl(page, 'button', title);
  // A click during the slide can press one element and release on another.
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 1 });
}

function getNumberField(page: Page, name: string) {
  return page.getByRole('textbox', { name: `Enter ${name}`, exact: true });
}

async function typeStepperValue(page: Page, name: string, text: string) {
  await getNumberField(page, name).click();
  await page.keyboard.type(`${text}\n`);
}

async function startFromHome(page: Page) {
  await pressControl(page, 'button', 'Done');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressControl(page, 'button', 'Start');
}

async function readAccentOffsetsMs(page: Page, durationSeconds: number) {
  const onsets = detectOnsets(await readStreamPcm(page, durationSeconds));
  return getOnsetOffsetsMs(onsets.filter(({ level }) => level > MIN_ACCENT_LEVEL));
}

/** Polls on every display frame, because a beat is shorter than an assertion's retry interval. */
async function waitForCurrentBeat(page: Page, barNumber: number, beatNumber: number) {
  await page.waitForFunction(
    ({ caption, selector }) =>
      document.body.textContent.includes(caption) &&
      document.querySelector<HTMLElement>(selector)?.style.opacity === '1',
    { caption: `BPM · Bar ${barNumber}`, selector: `[data-testid="primary-beat-${beatNumber}"]` },
  );
}

test('acceptance check 3: 7/8 as 2+2+3 accents pulses 1, 3 and 5', async ({ page }) => {
  await openSheet(page, 'Meter & Subdivision');
  await pressControl(page, 'radio', '7/8');
  await pressControl(page, 'radio', '2+2+3');

  await startFromHome(page);

  expect(await readAccentOffsetsMs(page, 3.5)).toEqual([0, 500, 1000, 1750, 2250, 2750]);
  await expect(page.getByRole('button', { name: /^Beat [135]: accent$/ })).toHaveCount(3);
  await expect(page.getByRole('button', { name: /^Beat [2467]: normal$/ })).toHaveCount(4);
});

test('acceptance check 4: bars 3 and 6 are silent while the indicator moves', async ({ page }) => {
  await openSheet(page, 'Training', { drop: { playBars: 4, muteBars: 4 } });
  await pressControl(page, 'switch', 'Click drop');
  await typeStepperValue(page, 'Bars to play', '2');
  await typeStepperValue(page, 'Bars to mute', '1');

  await startFromHome(page);

  await waitForCurrentBeat(page, 3, 2);
  await waitForCurrentBeat(page, 3, 4);
  expect(getOnsetOffsetsMs(detectOnsets(await readStreamPcm(page, 12.5)))).toEqual([
    0, 500, 1000, 1500, 2000, 2500, 3000, 3500, 6000, 6500, 7000, 7500, 8000, 8500, 9000, 9500,
    12_000,
  ]);
});

test('acceptance check 5: a build from 100 holds 110 from bar 5', async ({ page }) => {
  await openSheet(page, 'Training', { bpm: 100, build: { stepBpm: 1 } });
  await pressControl(page, 'switch', 'Tempo build');
  await typeStepperValue(page, 'Step', '5');
  await typeStepperValue(page, 'Interval', '2');
  await typeStepperValue(page, 'Target', '110');

  await startFromHome(page);

  await page.getByText('BPM · Bar 4').waitFor();
  expect(await getNumberField(page, 'Tempo').inputValue()).toBe('105');
  await page.getByText('BPM · Bar 5').waitFor();
  expect(await getNumberField(page, 'Tempo').inputValue()).toBe('110');
  await page.getByText('BPM · Bar 8').waitFor();
  expect(await getNumberField(page, 'Tempo').inputValue()).toBe('110');
  expect(await readAccentOffsetsMs(page, 17)).toEqual([
    0, 2400, 4800, 7086, 9371, 11_553, 13_735, 15_917,
  ]);
});

test('acceptance check 6: a modulation turns 120 into 80 at bar 5', async ({ page }) => {
  await openSheet(page, 'Poly', {
    modulation: { afterBars: 8, fromNote: 'eighth', toNote: 'eighth' },
  });
  await pressControl(page, 'switch', 'Metric modulation');
  await pressControl(page, 'radio', 'Old pulse: Quarter');
  await pressControl(page, 'radio', 'New pulse: Dotted quarter');
  await typeStepperValue(page, 'Bars before switch', '4');

  await startFromHome(page);

  await page.getByText('BPM · Bar 4').waitFor();
  expect(await getNumberField(page, 'Tempo').inputValue()).toBe('120');
  await page.getByText('BPM · Bar 5').waitFor();
  expect(await getNumberField(page, 'Tempo').inputValue()).toBe('80');
  expect(await readAccentOffsetsMs(page, 12)).toEqual([0, 2000, 4000, 6000, 8000, 11_000]);
});

test('acceptance check 11: with no watch, the toggle is disabled and says why', async ({
  page,
}) => {
  await openSheet(page, 'Sound & Haptics');

  const toggle = page.getByRole('switch', { name: 'Watch haptics' });

  await expect(toggle).toBeDisabled();
  await expect(toggle).toContainText('No watch connected');
});

test('dragging the beat volume to zero leaves only the accents', async ({ page }) => {
  await openSheet(page, 'Sound & Haptics');
  const volume = page.getByRole('slider', { name: 'Beat volume' });

  await volume.getByTestId('volume-slider').dragTo(volume.getByText('Beat'));
  await startFromHome(page);

  expect(getOnsetOffsetsMs(detectOnsets(await readStreamPcm(page, 3)))).toEqual([0, 2000]);
});

test.describe('on the narrowest phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  function getShorterSides(elements: Element[]) {
    return elements.map((element) => Math.min(element.clientWidth, element.clientHeight));
  }

  test('each of 32 beats is a 44-point target', async ({ page }) => {
    await openSheet(page, 'Meter & Subdivision', { num: 32 });
    const beats = page.getByRole('button', { name: /^Beat \d+:/ });

    await expect(beats).toHaveCount(32);
    expect(Math.min(...(await beats.evaluateAll(getShorterSides)))).toBeGreaterThanOrEqual(44);
  });

  test('each of 63 septuplet accent cells is a 44-point target', async ({ page }) => {
    await openSheet(page, 'Training', { num: 9, subdivision: 'septuplet' });
    await pressControl(page, 'switch', 'Accent practice');
    const cells = page.getByRole('checkbox');

    await expect(cells).toHaveCount(63);
    expect(Math.min(...(await cells.evaluateAll(getShorterSides)))).toBeGreaterThanOrEqual(44);
  });

  test('the engraved preview stays in view at the end of the Meter sheet', async ({ page }) => {
    await openSheet(page, 'Meter & Subdivision');

    await pressControl(page, 'button', 'Beat 4: normal');

    await expect(page.getByRole('img', { name: '1 note per beat' })).toBeInViewport();
  });
});
