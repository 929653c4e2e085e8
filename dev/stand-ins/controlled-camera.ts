import type { CameraService } from '../../src/services/camera/camera';
import type { DeviceControls } from './device-controls';

export interface TemporaryPhoto {
  /** A URI that the accompanying `FileStore.importFile` can read. */
  uri: string;
  width: number;
  height: number;
}

export function createControlledCamera(
  controls: DeviceControls,
  createPhoto: () => Promise<TemporaryPhoto>,
): CameraService {
  return {
    async capturePhoto() {
      if (controls.getState().isCameraDenied) {
        return { status: 'denied' };
      }
      return { status: 'captured', ...(await createPhoto()) };
    },
    deleteTemporaryFiles: async () => {},
  };
}
