import { version } from '../../../package.json';
import type { DeviceServices } from '../../../src/services/device-services';
import { createControlledCamera } from '../controlled-camera';
import { createControlledConnectivity } from '../controlled-connectivity';
import { createControlledLocation } from '../controlled-location';
import { createControlledPermissions } from '../controlled-permissions';
import type { DeviceControls } from '../device-controls';
import {
  createRecordingNotifications,
  type RecordingNotifications,
} from '../recording-notifications';
import { createRecordingShare, type RecordingShare } from '../recording-share';
import { createControlledFetch } from './controlled-network';
import { createDemoPhoto } from './demo-photos';
import { IframePdfView } from './IframePdfView';
import { createIndexedDbFiles } from './indexed-db-files';
import { InputDateTimePicker } from './InputDateTimePicker';
import { getDeviceId, sessionKeychain } from './session-storage';

const SCHEDULE_POLL_INTERVAL_MS = 1000;

export interface BrowserDevice extends DeviceServices {
  notifications: RecordingNotifications;
  share: RecordingShare;
}

export interface BrowserDeviceOptions {
  apiUrl: string;
  controls: DeviceControls;
  onOpenSettings: () => void;
}

/** A permission changes in the OS settings, and the app then regains focus. */
function simulateForegroundOnPermissionChange(controls: DeviceControls): void {
  controls.subscribe((state, previousState) => {
    if (
      state.isCameraDenied !== previousState.isCameraDenied ||
      state.position !== previousState.position
    ) {
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

export function createBrowserDevice({
  apiUrl,
  controls,
  onOpenSettings,
}: BrowserDeviceOptions): BrowserDevice {
  const notifications = createRecordingNotifications();
  setInterval(
    () => notifications.showDueNotifications(Date.now()),
    SCHEDULE_POLL_INTERVAL_MS,
  );
  simulateForegroundOnPermissionChange(controls);

  return {
    camera: createControlledCamera(controls, createDemoPhoto),
    configuration: { apiUrl, appVersion: version },
    connectivity: createControlledConnectivity(controls),
    crashReports: { recordError: error => console.error(error) },
    files: createIndexedDbFiles(getDeviceId(), createControlledFetch(controls)),
    keychain: sessionKeychain,
    locale: {
      getLanguageCodes: () =>
        navigator.languages.map(tag => new Intl.Locale(tag).language),
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    location: createControlledLocation(controls),
    notifications,
    permissions: createControlledPermissions(controls, onOpenSettings),
    share: createRecordingShare(),
    splash: {
      hideSplash: async () => document.getElementById('splash')?.remove(),
    },
    views: {
      FenceMap: null,
      PdfView: IframePdfView,
      DateTimePicker: InputDateTimePicker,
    },
  };
}
