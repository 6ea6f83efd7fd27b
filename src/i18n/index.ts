import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import type { Language } from '../../domain/language';
import { textIn, type Text } from './text';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Text };
  }
}

export const deviceLanguage: Language = getLocales()[0]?.languageCode === 'th' ? 'th' : 'en';

export const i18n = createInstance();
void i18n.init({
  lng: deviceLanguage,
  resources: { en: { translation: textIn('en') }, th: { translation: textIn('th') } },
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});
