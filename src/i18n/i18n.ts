import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './locales/en';

export const i18n = i18next.createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names.
  interpolation: { escapeValue: false },
});
