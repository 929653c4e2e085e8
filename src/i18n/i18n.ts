import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { moment } from '../utils/dates';
import en from './locales/en.json';
import es from './locales/es.json';

const resources = { en: { translation: en }, es: { translation: es } };

export const i18n = i18next.createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names.
  interpolation: { escapeValue: false },
});

/** Switches strings and dates to the first of `languageCodes` that the app has. */
export async function applyLanguage(languageCodes: string[]): Promise<void> {
  const language = languageCodes.find(code => code in resources) ?? 'en';
  moment.locale(language);
  await i18n.changeLanguage(language);
}
