import type { PickedFile } from '@turnout/mobile/src/device/files';
import { copyOf, lend } from './blobs';

const type = 'image/jpeg';

/** Decoding applies the EXIF orientation, and a canvas keeps nothing but the pixels. */
export async function shrinkPhoto(
  photo: PickedFile,
  edgePx: number,
): Promise<PickedFile> {
  const bitmap = await createImageBitmap(await copyOf(photo));
  const scale = Math.min(1, edgePx / Math.max(bitmap.width, bitmap.height));
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  const canvas = new OffscreenCanvas(
    scaled(bitmap.width),
    scaled(bitmap.height),
  );
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The browser gave no canvas to draw on.');
  }
  // JPEG would turn a transparent ground black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type, quality: 0.8 });
  return lend(
    new File([jpeg], photo.name.replace(/(\.\w+)?$/, '.jpg'), { type }),
  );
}
