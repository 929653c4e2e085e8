import type { CrashReportsService } from './crash-reports';

type FirebaseModule = typeof import('@react-native-firebase/app');
type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

/** Returns the function that sends a report, or null without Firebase. */
function startCrashlytics(): ((error: Error) => void) | null {
  try {
    // Loading these throws in a build without Firebase files, which omits their
    // native code.
    const { getApps }: FirebaseModule = require('@react-native-firebase/app');
    const {
      getCrashlytics,
      recordError,
    }: CrashlyticsModule = require('@react-native-firebase/crashlytics');
    if (getApps().length === 0) {
      return null;
    }
    // Creating the instance installs the handler for uncaught JS errors.
    const crashlytics = getCrashlytics();
    return error => recordError(crashlytics, error);
  } catch {
    return null;
  }
}

/** Call at module level: later, Metro reports a failed `require` as fatal. */
export function createNativeCrashReports(): CrashReportsService {
  const sendReport = startCrashlytics();

  return {
    recordError(error) {
      try {
        sendReport?.(error instanceof Error ? error : new Error(String(error)));
      } catch {
        // A failed report must not become a second error.
      }
    },
  };
}
