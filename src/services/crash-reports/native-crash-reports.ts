import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  type Crashlytics,
} from '@react-native-firebase/crashlytics';
import type { CrashReportsService } from './crash-reports';

function startCrashlytics(): Crashlytics | null {
  try {
    // Creating the instance installs the handler for uncaught JS errors.
    return getApps().length > 0 ? getCrashlytics() : null;
  } catch {
    // A build without Firebase files does not link the native modules.
    return null;
  }
}

export function createNativeCrashReports(): CrashReportsService {
  const crashlytics = startCrashlytics();

  return {
    recordError(error) {
      if (!crashlytics) {
        return;
      }
      try {
        recordError(
          crashlytics,
          error instanceof Error ? error : new Error(String(error)),
        );
      } catch {
        // A failed report must not become a second error.
      }
    },
  };
}
