import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import { createNativePermissions } from './native-permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const permissions = createNativePermissions();

it.each([
  ['android', 'camera', ['android.permission.CAMERA']],
  ['android', 'location', [FINE, COARSE]],
  ['ios', 'camera', ['ios.permission.CAMERA']],
  ['ios', 'location', ['ios.permission.LOCATION_WHEN_IN_USE']],
] as const)('on %s requests %s as %j', async (platform, name, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await permissions.requestPermission(name);

  expect(requestMultiple).toHaveBeenLastCalledWith(expected);
});

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('maps native status %s to %s', async (status, expected) => {
  (checkMultiple as jest.Mock).mockResolvedValueOnce({ camera: status });

  expect(await permissions.checkPermission('camera')).toBe(expected);
});

it('counts approximate location as granted', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  (requestMultiple as jest.Mock).mockResolvedValueOnce({
    [FINE]: 'blocked',
    [COARSE]: 'granted',
  });

  expect(await permissions.requestPermission('location')).toBe('granted');
});

it('checks notifications through their own API', async () => {
  jest
    .mocked(checkNotifications)
    .mockResolvedValueOnce({ status: 'denied', settings: {} });

  expect(await permissions.checkPermission('notifications')).toBe(
    'requestable',
  );
});

it('requests notifications through their own API', async () => {
  jest
    .mocked(requestNotifications)
    .mockResolvedValueOnce({ status: 'blocked', settings: {} });

  expect(await permissions.requestPermission('notifications')).toBe('blocked');
});

it("opens the app's page in Settings", async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
