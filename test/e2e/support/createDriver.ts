import type { Page } from '@playwright/test';
import { i18n } from '../../../src/i18n';
import type { Language } from '../../../src/types/language';

/** Runs in the page. A click during a sheet's slide can miss its control. */
function areSheetsAtRest() {
  const sheets = [...document.querySelectorAll('[role=dialog]')];
  return sheets.every((sheet) => sheet.getBoundingClientRect().bottom <= window.innerHeight);
}

/** Finds controls by translation key, so that the same steps work in both languages. */
export function createDriver(page: Page, language: Language) {
  const t = i18n.getFixedT(language);
  const getControl = (role, key, options = {}) =>
    page.getByRole(role, { name: t(key, options), exact: true }).first();

  return {
    page,
    t,
    async press(key, options = {}) {
      await getControl('button', key, options).click();
      await page.waitForFunction(areSheetsAtRest);
    },
    choose: (key, options = {}) => getControl('radio', key, options).click(),
    toggle: (key) => getControl('switch', key).click(),
    fill: (key, text) => getControl('textbox', key).fill(text),
    openTab: (tabName) => getControl('tab', `common.tabs.${tabName}Tab`).click(),
    async typeNumber(nameKey, text) {
      const field = getControl('textbox', 'common.enterValue', { name: t(nameKey) });
      await field.fill(text);
      await field.press('Enter');
    },
    waitForText: (key, options = {}) =>
      page.getByText(t(key, options)).filter({ visible: true }).first().waitFor(),
  };
}

export type Driver = ReturnType<typeof createDriver>;
