const MAX_PHOTO_EDGE_PX = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;

interface Size {
  width: number;
  height: number;
}

/** Returns the size at which a photo is stored. A small photo is never enlarged. */
export function getPhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
