import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getPhotoSize, PHOTO_JPEG_QUALITY } from '../services/photoSize';

/** Writes a downscaled JPEG copy of the image at `sourceUri` to the cache and returns its URI. */
export async function compressPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The size of the decoded image, unlike the size in the file, includes the EXIF rotation.
  const original = await context.renderAsync();
  const resized = await context.resize(getPhotoSize(original)).renderAsync();
  try {
    const { uri } = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
    });
    return uri;
  } finally {
    // A decoded photo holds about 50 MB of native memory until it is released.
    resized.release();
    original.release();
    context.release();
  }
}
