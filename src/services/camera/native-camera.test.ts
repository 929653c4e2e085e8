import { unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { createNativeCamera } from './native-camera';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  ExternalDirectoryPath: '/external',
  unlink: jest.fn(),
}));
jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  clean: jest.fn(),
}));

const openCamera = ImagePicker.openCamera as jest.Mock;

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  jest.mocked(unlink).mockResolvedValue();
  jest.mocked(ImagePicker.clean).mockResolvedValue();
  openCamera.mockResolvedValue({ path: '/a.jpg', width: 1600, height: 1200 });
});

describe('capturePhoto', () => {
  it('limits both edges to 1600 px at quality 0.75', async () => {
    await createNativeCamera().capturePhoto();

    expect(openCamera).toHaveBeenCalledWith({
      mediaType: 'photo',
      cropping: false,
      compressImageMaxWidth: 1600,
      compressImageMaxHeight: 1600,
      compressImageQuality: 0.75,
    });
  });

  it.each([
    ['the bare path of iOS', '/photos/a.jpg'],
    ['the URI of Android', 'file:///photos/a.jpg'],
  ])('returns a file URI for %s', async (_name, path) => {
    openCamera.mockResolvedValue({ path, width: 1600, height: 1200 });

    const result = await createNativeCamera().capturePhoto();

    expect(result).toMatchObject({ uri: 'file:///photos/a.jpg' });
  });

  it('rounds the fractional dimensions of iOS', async () => {
    openCamera.mockResolvedValue({ path: '/a', width: 1066.67, height: 1600 });

    const result = await createNativeCamera().capturePhoto();

    expect(result).toMatchObject({ width: 1067, height: 1600 });
  });

  it.each([
    ['E_PICKER_CANCELLED', 'cancelled'],
    ['E_NO_CAMERA_PERMISSION', 'denied'],
    ['E_NO_LIBRARY_PERMISSION', 'denied'],
  ])('maps %s to status %s', async (code, status) => {
    openCamera.mockRejectedValue({ code });

    expect(await createNativeCamera().capturePhoto()).toEqual({ status });
  });

  it('rejects for any other error code', async () => {
    const error = { code: 'E_CANNOT_SAVE_IMAGE' };
    openCamera.mockRejectedValue(error);

    await expect(createNativeCamera().capturePhoto()).rejects.toBe(error);
  });

  it('cancels a second call while the camera is open', async () => {
    const camera = createNativeCamera();

    const results = await Promise.all([
      camera.capturePhoto(),
      camera.capturePhoto(),
    ]);

    expect(results.map(({ status }) => status)).toEqual([
      'captured',
      'cancelled',
    ]);
    expect(openCamera).toHaveBeenCalledTimes(1);
  });

  it('opens the camera again after a failed capture', async () => {
    const camera = createNativeCamera();
    openCamera.mockRejectedValueOnce({ code: 'E_FAILED_TO_OPEN_CAMERA' });
    await camera.capturePhoto().catch(() => undefined);

    expect(await camera.capturePhoto()).toMatchObject({ status: 'captured' });
  });
});

describe('deleteTemporaryFiles', () => {
  it('deletes the external Pictures directory on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createNativeCamera().deleteTemporaryFiles();

    expect(unlink).toHaveBeenCalledWith('/external/Pictures');
  });

  it("cleans the library's directory on iOS", async () => {
    await createNativeCamera().deleteTemporaryFiles();

    expect(ImagePicker.clean).toHaveBeenCalledTimes(1);
  });

  it('resolves when the directory is missing', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(unlink).mockRejectedValue(new Error('File does not exist'));

    await expect(
      createNativeCamera().deleteTemporaryFiles(),
    ).resolves.toBeUndefined();
  });

  it('deletes nothing while the camera is open', async () => {
    const camera = createNativeCamera();
    openCamera.mockReturnValue(new Promise(() => {}));
    void camera.capturePhoto();

    await camera.deleteTemporaryFiles();

    expect(ImagePicker.clean).not.toHaveBeenCalled();
  });
});
