import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'ja',
  resources: { en: { translation: en }, ja: { translation: ja } },
  initAsync: false,
  // React Native renders no markup, so escaping would only corrupt names such as "R&B".
  interpolation: { escapeValue: false },
});
