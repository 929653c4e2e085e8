import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { PermissionStatus } from '../permissions/permissions';
import { createNativeLocation } from './native-location';

interface Watch {
  onPosition: (position: object) => void;
  onError: (error: object) => void;
  options: { enableHighAccuracy: boolean };
}
let mockWatch: Watch | null;

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn((onPosition, onError, options) => {
    mockWatch = { onPosition, onError, options };
    return 1000;
  }),
  clearWatch: () => {
    mockWatch = null;
  },
}));

function createLocation(status: PermissionStatus = 'granted') {
  return createNativeLocation({ checkPermission: async () => status });
}

async function emitPosition({ accuracy = 10, ageMs = 0, mocked = false }) {
  await jest.advanceTimersByTimeAsync(0);
  mockWatch?.onPosition({
    coords: { latitude: 40.7, longitude: -74, accuracy },
    timestamp: Date.now() - ageMs,
    mocked,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockWatch = null;
});

afterEach(() => jest.useRealTimers());

it('resolves with the first accurate position', async () => {
  const result = createLocation().getFix();

  await emitPosition({ accuracy: 12 });

  expect(await result).toEqual({
    status: 'located',
    fix: { lat: 40.7, lng: -74, accuracyM: 12, isMocked: false },
  });
});

it('stops the watch after a fix', async () => {
  const result = createLocation().getFix();

  await emitPosition({});
  await result;

  expect(mockWatch).toBeNull();
});

it('marks a mocked position', async () => {
  const result = createLocation().getFix();

  await emitPosition({ mocked: true });

  expect(await result).toMatchObject({ fix: { isMocked: true } });
});

it.each([
  ['a cached position', { accuracy: 5, ageMs: 600_000 }],
  ['a position with negative accuracy', { accuracy: -1 }],
])('skips %s on iOS', async (_name, position) => {
  const result = createLocation().getFix();

  await emitPosition(position);
  await emitPosition({ accuracy: 20 });

  expect(await result).toMatchObject({ fix: { accuracyM: 20 } });
});

it('accepts a live position on Android when the clock is wrong', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const result = createLocation().getFix();

  await emitPosition({ ageMs: 2 * 86_400_000 });

  expect(await result).toMatchObject({ status: 'located' });
});

it('resolves with the best imprecise position at the timeout', async () => {
  const result = createLocation().getFix();

  await emitPosition({ accuracy: 400 });
  await emitPosition({ accuracy: 3000 });
  await jest.advanceTimersByTimeAsync(9_000);

  expect(await result).toMatchObject({ fix: { accuracyM: 400 } });
});

it('retries with low accuracy after the timeout', async () => {
  void createLocation().getFix();

  await jest.advanceTimersByTimeAsync(9_000);

  expect(mockWatch?.options.enableHighAccuracy).toBe(false);
});

it('retries with low accuracy at once after an error', async () => {
  void createLocation().getFix();
  await jest.advanceTimersByTimeAsync(0);

  mockWatch?.onError({ code: 2 });
  await jest.advanceTimersByTimeAsync(0);

  expect(mockWatch?.options.enableHighAccuracy).toBe(false);
});

it('resolves unavailable within 15 s when no callback fires', async () => {
  const onResult = jest.fn();
  void createLocation().getFix().then(onResult);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(onResult).toHaveBeenCalledWith({ status: 'unavailable' });
});

it('resolves unavailable when the permission check rejects', async () => {
  const location = createNativeLocation({
    checkPermission: () => Promise.reject(new Error('No activity')),
  });

  expect(await location.getFix()).toEqual({ status: 'unavailable' });
});

it.each(['requestable', 'blocked'] as const)(
  'resolves denied without a watch when the permission is %s',
  async status => {
    const result = await createLocation(status).getFix();

    expect(result).toEqual({ status: 'denied' });
    expect(Geolocation.watchPosition).not.toHaveBeenCalled();
  },
);

it("disables the library's own permission prompt", () => {
  createLocation();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});

it('shares one watch between concurrent calls', async () => {
  const location = createLocation();
  const results = Promise.all([location.getFix(), location.getFix()]);

  await emitPosition({});
  await results;

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

it('requests a new position for a later call', async () => {
  const location = createLocation();
  const firstResult = location.getFix();
  await emitPosition({ accuracy: 10 });
  await firstResult;

  const secondResult = location.getFix();
  await emitPosition({ accuracy: 20 });

  expect(await secondResult).toMatchObject({ fix: { accuracyM: 20 } });
});
