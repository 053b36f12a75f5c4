import { createInstance } from 'i18next';

import en from '../locales/en.json';

const i18n = createInstance();

i18n.init({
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

export const { t } = i18n;
