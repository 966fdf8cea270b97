import { decodeImageFile } from './imageFiles';

const INTERMEDIATE_QUALITY = 0.95;

/**
 * Returns the photo at uri as a Skia image, which the caller disposes of. The images service scales
 * it first, off the JavaScript thread, which a 12 MP decode in Skia would block.
 */
export async function decodePhoto(services, uri, maxLongEdge) {
  const scaledPhoto = await services.images.encodeJpeg(uri, {
    maxLongEdge,
    quality: INTERMEDIATE_QUALITY,
  });
  try {
    return await decodeImageFile(services, scaledPhoto.uri);
  } finally {
    await services.files.deleteFile(scaledPhoto.uri);
  }
}
