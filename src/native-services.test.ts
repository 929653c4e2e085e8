import { Platform } from 'react-native';
import Config from 'react-native-config';
import { AndroidDateTimePicker } from './components/native/AndroidDateTimePicker';
import { IosDateTimePicker } from './components/native/IosDateTimePicker';
import { NativeFenceMap } from './components/native/NativeFenceMap';
import { createNativeServices } from './native-services';

// Firebase is not mocked: as in a build without its files, it has no native code.
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () => ({
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-config', () => ({
  __esModule: true,
  default: { API_URL: 'https://api.example.com' },
}));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));

it('starts and accepts error reports without Firebase', () => {
  const { crashReports } = createNativeServices();

  expect(() => crashReports.recordError(new Error('timeout'))).not.toThrow();
});

it.each([
  ['android', undefined, null],
  ['android', '', null],
  ['android', 'key', NativeFenceMap],
  ['ios', undefined, NativeFenceMap],
] as const)('selects the map on %s with key %p', (platform, key, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Config.GOOGLE_MAPS_API_KEY = key;

  expect(createNativeServices().views.FenceMap).toBe(expected);
});

it.each([
  ['android', AndroidDateTimePicker],
  ['ios', IosDateTimePicker],
] as const)('selects the date picker of %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeServices().views.DateTimePicker).toBe(expected);
});
