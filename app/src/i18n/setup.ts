import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { usePreferences } from '../stores/preferences';
import * as texts from './texts';

type Areas = typeof texts;
type Texts = { [Area in keyof Areas]: Areas[Area]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

const textsIn = (language: 'en' | 'de'): { translation: object } => ({
  translation: Object.fromEntries(Object.entries(texts).map(([area, both]) => [area, both[language]])),
});

i18next.on('languageChanged', (language) => {
  if (Platform.OS === 'web') document.documentElement.lang = language;
});

void i18next.use(initReactI18next).init({
  lng: usePreferences.getState().language,
  resources: { en: textsIn('en'), de: textsIn('de') },
  initAsync: false,
  // React never reads a text as markup.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(({ language }) => {
  if (language !== i18next.language) void i18next.changeLanguage(language);
});
