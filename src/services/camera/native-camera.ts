import { ExternalDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import type { CameraService, CaptureResult } from './camera';

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.75;

async function openCamera(): Promise<CaptureResult> {
  try {
    const { path, width, height } = await ImagePicker.openCamera({
      mediaType: 'photo',
      cropping: false,
      compressImageMaxWidth: MAX_EDGE_PX,
      compressImageMaxHeight: MAX_EDGE_PX,
      compressImageQuality: JPEG_QUALITY,
    });
    // iOS returns a bare path and fractional dimensions.
    return {
      status: 'captured',
      uri: path.startsWith('file://') ? path : `file://${path}`,
      width: Math.round(width),
      height: Math.round(height),
    };
  } catch (error) {
    switch ((error as { code?: string }).code) {
      case 'E_PICKER_CANCELLED':
        return { status: 'cancelled' };
      case 'E_NO_CAMERA_PERMISSION':
      case 'E_NO_LIBRARY_PERMISSION': // Android 10 and lower
        return { status: 'denied' };
      default:
        throw error;
    }
  }
}

function deleteCaptureDirectory(): Promise<void> {
  // On Android, clean() misses the directory that holds the full-size originals.
  return Platform.OS === 'android'
    ? unlink(`${ExternalDirectoryPath}/Pictures`)
    : ImagePicker.clean();
}

export function createNativeCamera(): CameraService {
  let isCapturing = false;

  return {
    async capturePhoto() {
      // A second openCamera call would leave the first promise pending forever.
      if (isCapturing) {
        return { status: 'cancelled' };
      }
      isCapturing = true;
      try {
        return await openCamera();
      } finally {
        isCapturing = false;
      }
    },

    async deleteTemporaryFiles() {
      // The open camera writes to a file in the same directory.
      if (!isCapturing) {
        await deleteCaptureDirectory().catch(() => undefined);
      }
    },
  };
}
