import type { Page } from '@playwright/test';
import { createSampleData } from '../../../dev/sampleData/createSampleData';
import { createDriver } from './createDriver';
import { openApp } from './openApp';
import type { ScreenState } from './screenStates';

/** Longer than the slide of a sheet or toast. */
const ANIMATION_TIMEOUT_MS = 400;

export async function openScreenState(
  page: Page,
  state: ScreenState,
  { windowSize, language, fontScale },
) {
  const { width, height, insets } = windowSize;
  await page.setViewportSize({ width, height });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  await openApp(page, {
    ...(state.hasSampleData && createSampleData({ language })),
    ...state.seed,
    settings: { ...state.seed?.settings, language },
    fontScale,
  });
  await state.open?.(createDriver(page, language));
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}
