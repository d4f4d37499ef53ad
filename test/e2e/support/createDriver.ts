import type { Page } from '@playwright/test';
import { i18n } from '../../../src/i18n';
import type { Language } from '../../../src/types/language';

/** Finds controls by translation key, so that the same steps work in both languages. */
export function createDriver(page: Page, language: Language) {
  const t = i18n.getFixedT(language);
  const getControl = (role, key, options = {}) =>
    page.getByRole(role, { name: t(key, options), exact: true }).first();

  return {
    page,
    t,
    press: (key, options = {}) => getControl('button', key, options).click(),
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
