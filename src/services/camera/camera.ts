export type CaptureResult =
  | { status: 'captured'; uri: string; width: number; height: number }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface CameraService {
  /**
   * Opens the camera and resolves with a JPEG of at most 1600 px on its long
   * edge. `uri` is temporary: pass it to `FileStore.importFile`.
   */
  capturePhoto(): Promise<CaptureResult>;
  /** Deletes the temporary files of finished captures. Never rejects. */
  deleteTemporaryFiles(): Promise<void>;
}
