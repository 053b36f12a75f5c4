import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from '../locales/en.json';

const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // There is one language and one namespace, and looking for another in every key is slow.
  fallbackLng: false,
  nsSeparator: false,
  keySeparator: '.',
  // React draws text as text, and the PDF escapes all that it writes.
  interpolation: { escapeValue: false },
});

const fixedTexts = new Map();

/** There is one language, so a text with no values is looked up once. Rows ask for many. */
export function t(key, values) {
  if (values) return i18n.t(key, values);
  if (!fixedTexts.has(key)) fixedTexts.set(key, i18n.t(key));
  return fixedTexts.get(key);
}
