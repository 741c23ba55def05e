import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english } from './english';

const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React never reads a string as markup, and people's text must not be read as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
  saveMissing: true,
  missingKeyHandler: (_languages, _namespace, key) => console.error(`No text for ${key}`),
});

/** For code outside components, and for message rows, where the hook is a tenth of the work. */
export const { t } = i18n;
