import { test } from '@playwright/test';
import { openScreenState } from './support/openScreenState';
import { SCREEN_STATES, type ScreenState } from './support/screenStates';
import { WINDOW_SIZES } from './support/windowSizes';

const APPEARANCES = [
  { name: 'ja-light', language: 'ja', colorScheme: 'light', fontScale: 1 },
  { name: 'en-dark', language: 'en', colorScheme: 'dark', fontScale: 1 },
  { name: 'ja-dark-large-text', language: 'ja', colorScheme: 'dark', fontScale: 2 },
  { name: 'en-light-large-text', language: 'en', colorScheme: 'light', fontScale: 2 },
] as const;

const RECOVERY_STATE: ScreenState = {
  name: 'recovery',
  async open(app) {
    // Settings formats its counts with this method, so rendering it throws.
    await app.page.evaluate('Number.prototype.toLocaleString = null');
    await app.openTab('Settings');
  },
};

for (const windowSize of WINDOW_SIZES) {
  for (const { name, colorScheme, ...appearance } of APPEARANCES) {
    for (const state of [...SCREEN_STATES, RECOVERY_STATE]) {
      const path = `screenshots/${windowSize.width}x${windowSize.height}/${name}/${state.name}.png`;

      test(path, async ({ page }) => {
        await page.emulateMedia({ colorScheme });
        await openScreenState(page, state, { windowSize, ...appearance });
        await page.screenshot({ path });
      });
    }
  }
}
