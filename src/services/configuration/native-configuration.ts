import Config from 'react-native-config';
import { version } from '../../../package.json';
import type { Configuration } from './configuration';

const HTTP_URL_PATTERN = /^https?:\/\/[^\s/]\S*$/;

/** Reads the values that the native build took from `.env`. */
export function readNativeConfiguration(): Configuration {
  const apiUrl = (Config.API_URL ?? '').trim().replace(/\/+$/, '');
  if (!HTTP_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `API_URL must be an http or https URL, got "${apiUrl}". ` +
        'Copy .env.example to .env and rebuild the app.',
    );
  }
  return { apiUrl, appVersion: version };
}

export function hasGoogleMapsApiKey(): boolean {
  return Boolean(Config.GOOGLE_MAPS_API_KEY?.trim());
}
