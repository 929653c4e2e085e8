import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import { createNativeCrashReports } from './native-crash-reports';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const crashlytics = {};

beforeEach(() => {
  jest.resetAllMocks();
  (getApps as jest.Mock).mockReturnValue([{ name: '[DEFAULT]' }]);
  (getCrashlytics as jest.Mock).mockReturnValue(crashlytics);
});

it('starts Crashlytics before the first error', () => {
  createNativeCrashReports();

  expect(getCrashlytics).toHaveBeenCalledTimes(1);
});

it('wraps a thrown value that is not an Error', () => {
  createNativeCrashReports().recordError('timeout');

  expect(recordError).toHaveBeenCalledWith(crashlytics, new Error('timeout'));
});

it('records nothing when Firebase has no default app', () => {
  jest.mocked(getApps).mockReturnValue([]);

  createNativeCrashReports().recordError(new Error('timeout'));

  expect(recordError).not.toHaveBeenCalled();
});

it('records nothing when the native module is not linked', () => {
  jest.mocked(getApps).mockImplementation(() => {
    throw new Error('Native module is not registered.');
  });

  createNativeCrashReports().recordError(new Error('timeout'));

  expect(recordError).not.toHaveBeenCalled();
});

it('does not throw when the report fails', () => {
  jest.mocked(recordError).mockImplementation(() => {
    throw new Error('report failed');
  });
  const crashReports = createNativeCrashReports();

  expect(() => crashReports.recordError(new Error('timeout'))).not.toThrow();
});
