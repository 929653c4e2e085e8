import { getLocales, getTimeZone } from 'react-native-localize';
import type { LocaleService } from './locale';

export function createNativeLocale(): LocaleService {
  return {
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
    getTimeZone,
  };
}
