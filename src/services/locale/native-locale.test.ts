import { createNativeLocale } from './native-locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'es', languageTag: 'es-MX' },
    { languageCode: 'en', languageTag: 'en-US' },
  ],
  getTimeZone: () => 'America/Mexico_City',
}));

it('returns language codes without regions, in order of preference', () => {
  expect(createNativeLocale().getLanguageCodes()).toEqual(['es', 'en']);
});

it("returns the device's time zone", () => {
  expect(createNativeLocale().getTimeZone()).toBe('America/Mexico_City');
});
