import type { TemporaryPhoto } from '../controlled-camera';

const PHOTO_URLS = Object.values(
  import.meta.glob<string>('../../demo-photos/*.jpg', {
    eager: true,
    import: 'default',
  }),
).reverse();
const JPEG_QUALITY = 0.75;
const MAX_OVERSCAN_PX = 40;

let captureCount = 0;

/**
 * Returns the demo photos in turn. Each is cropped by a random amount, because
 * the server flags a checksum that it has seen before.
 */
export async function createDemoPhoto(): Promise<TemporaryPhoto> {
  const image = new Image();
  image.src = PHOTO_URLS[captureCount++ % PHOTO_URLS.length] ?? '';
  await image.decode();

  const { width, height } = image;
  const canvas = new OffscreenCanvas(width, height);
  const overscanX = Math.random() * MAX_OVERSCAN_PX;
  const overscanY = Math.random() * MAX_OVERSCAN_PX;
  canvas
    .getContext('2d')
    ?.drawImage(
      image,
      -overscanX,
      -overscanY,
      width + overscanX,
      height + overscanY,
    );

  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return { uri: URL.createObjectURL(blob), width, height };
}
