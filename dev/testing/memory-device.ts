import type { DeviceServices } from '../../src/services/device-services';
import { createControlledCamera } from '../stand-ins/controlled-camera';
import { createControlledConnectivity } from '../stand-ins/controlled-connectivity';
import { createControlledLocation } from '../stand-ins/controlled-location';
import { createControlledPermissions } from '../stand-ins/controlled-permissions';
import { createDeviceControls } from '../stand-ins/device-controls';
import { createRecordingNotifications } from '../stand-ins/recording-notifications';
import { createRecordingShare } from '../stand-ins/recording-share';
import {
  addTemporaryFile,
  createMemoryDisk,
  createMemoryFiles,
  type Downloader,
} from './memory-files';

export interface MemoryDeviceOptions {
  apiUrl: string;
  download: Downloader;
  createPhotoContent: () => Buffer;
}

/** A phone's hardware and storage in memory. It outlives the app processes that run on it. */
export function createMemoryDevice({
  apiUrl,
  download,
  createPhotoContent,
}: MemoryDeviceOptions) {
  const controls = createDeviceControls();
  const disk = createMemoryDisk();
  const notifications = createRecordingNotifications();
  const share = createRecordingShare();
  const recordedErrors: unknown[] = [];
  let secret: string | null = null;

  const deviceServices: DeviceServices = {
    camera: createControlledCamera(controls, async () => ({
      uri: addTemporaryFile(disk, createPhotoContent()),
      width: 1200,
      height: 1600,
    })),
    configuration: { apiUrl, appVersion: '1.0.0' },
    connectivity: createControlledConnectivity(controls),
    crashReports: { recordError: error => recordedErrors.push(error) },
    files: createMemoryFiles(disk, download),
    keychain: {
      readSecret: async () => secret,
      writeSecret: async value => {
        secret = value;
      },
      deleteSecret: async () => {
        secret = null;
      },
    },
    locale: {
      getLanguageCodes: () => ['en'],
      getTimeZone: () => 'America/New_York',
    },
    location: createControlledLocation(controls),
    notifications,
    permissions: createControlledPermissions(controls),
    share,
    splash: { hideSplash: async () => {} },
    views: { FenceMap: null, PdfView: () => null, DateTimePicker: () => null },
  };

  return {
    deviceServices,
    controls,
    disk,
    notifications,
    share,
    recordedErrors,
    setAirplaneMode: (isAirplaneMode: boolean) =>
      controls.update({ isAirplaneMode }),
  };
}

export type MemoryDevice = ReturnType<typeof createMemoryDevice>;
