import { expect, test } from '@playwright/test';
import { findLayoutFaults } from './support/findLayoutFaults';
import { openScreenState } from './support/openScreenState';
import { recordErrors } from './support/recordErrors';
import { SCREEN_STATES } from './support/screenStates';
import { WINDOW_SIZES } from './support/windowSizes';

const CONDITIONS = ['ja', 'en'].flatMap((language) => [
  ...WINDOW_SIZES.map((windowSize) => ({ windowSize, language, fontScale: 1 })),
  { windowSize: WINDOW_SIZES[0], language, fontScale: 2 },
]);

for (const condition of CONDITIONS) {
  const { windowSize, language, fontScale } = condition;

  test.describe(`${windowSize.width}x${windowSize.height} ${language} text ${fontScale}x`, () => {
    for (const state of SCREEN_STATES) {
      test(`${state.name} has no layout fault or console error`, async ({ page }) => {
        const errors = recordErrors(page);

        await openScreenState(page, state, condition);

        expect([...(await page.evaluate(findLayoutFaults)), ...errors]).toEqual([]);
      });
    }
  });
}

test.describe('findLayoutFaults', () => {
  const button = (style, label = 'A') =>
    `<div role="button" style="width: 50px; height: 50px; ${style}">${label}</div>`;

  for (const [expectedFault, html] of [
    ['overflow: A', `<div style="width: 30px; overflow: hidden">${button('')}</div>`],
    ['clipped: Paradiddle', '<div dir="auto" style="width: 20px">Paradiddle</div>'],
    ['no label: ', button('', '')],
    ['small target: A', button('height: 30px')],
    ['overlap: A', button('') + button('margin-top: -10px')],
  ]) {
    test(`reports "${expectedFault}"`, async ({ page }) => {
      await page.setContent(html);

      expect(await page.evaluate(findLayoutFaults)).toContain(expectedFault);
    });
  }
});
