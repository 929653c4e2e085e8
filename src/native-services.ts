import { Platform } from 'react-native';
import { AndroidDateTimePicker } from './components/native/AndroidDateTimePicker';
import { IosDateTimePicker } from './components/native/IosDateTimePicker';
import { NativeFenceMap } from './components/native/NativeFenceMap';
import { NativePdfView } from './components/native/NativePdfView';
import { createNativeCamera } from './services/camera/native-camera';
import {
  hasGoogleMapsApiKey,
  readNativeConfiguration,
} from './services/configuration/native-configuration';
import { createNativeConnectivity } from './services/connectivity/native-connectivity';
import { createNativeCrashReports } from './services/crash-reports/native-crash-reports';
import type { DeviceServices } from './services/device-services';
import { createNativeFiles } from './services/files/native-files';
import { createNativeKeychain } from './services/keychain/native-keychain';
import { createNativeLocale } from './services/locale/native-locale';
import { createNativeLocation } from './services/location/native-location';
import { createNativeNotifications } from './services/notifications/native-notifications';
import { createNativePermissions } from './services/permissions/native-permissions';
import { createNativeShare } from './services/share/native-share';
import { createNativeSplash } from './services/splash/native-splash';
import type { PlatformViews } from './services/views/views';

function createNativeViews(): PlatformViews {
  const isAndroid = Platform.OS === 'android';
  return {
    // Mounting a map on Android without an API key is a fatal native exception.
    FenceMap: isAndroid && !hasGoogleMapsApiKey() ? null : NativeFenceMap,
    PdfView: NativePdfView,
    DateTimePicker: isAndroid ? AndroidDateTimePicker : IosDateTimePicker,
  };
}

/** Call once, at module level: it registers process-wide native handlers. */
export function createNativeServices(): DeviceServices {
  // First, so that Crashlytics also records a failure in the lines below.
  const crashReports = createNativeCrashReports();
  const configuration = readNativeConfiguration();
  const files = createNativeFiles();
  const permissions = createNativePermissions();

  return {
    camera: createNativeCamera(),
    configuration,
    connectivity: createNativeConnectivity(configuration.apiUrl),
    crashReports,
    files,
    keychain: createNativeKeychain(files.documents),
    locale: createNativeLocale(),
    location: createNativeLocation(permissions),
    notifications: createNativeNotifications(crashReports),
    permissions,
    share: createNativeShare(),
    splash: createNativeSplash(),
    views: createNativeViews(),
  };
}
