import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../types/rows';

/** The app's current language, which the server uses for this member's mail. */
export function useMailLanguage(): Schemas['LanguageChange']['language'] {
  return useTranslation().i18n.language === 'es' ? 'es' : 'en';
}
