import type { CameraService } from './camera/camera';
import type { Configuration } from './configuration/configuration';
import type { ConnectivityService } from './connectivity/connectivity';
import type { CrashReportsService } from './crash-reports/crash-reports';
import type { FileService } from './files/files';
import type { KeychainService } from './keychain/keychain';
import type { LocaleService } from './locale/locale';
import type { LocationService } from './location/location';
import type { NotificationsService } from './notifications/notifications';
import type { PermissionsService } from './permissions/permissions';
import type { ShareService } from './share/share';
import type { SplashService } from './splash/splash';
import type { PlatformViews } from './views/views';

/** Everything that needs native code. An entry point supplies all of it. */
export interface DeviceServices {
  camera: CameraService;
  configuration: Configuration;
  connectivity: ConnectivityService;
  crashReports: CrashReportsService;
  files: FileService;
  keychain: KeychainService;
  locale: LocaleService;
  location: LocationService;
  notifications: NotificationsService;
  permissions: PermissionsService;
  share: ShareService;
  splash: SplashService;
  views: PlatformViews;
}
