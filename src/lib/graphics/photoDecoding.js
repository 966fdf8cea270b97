import { decodeImageFile } from './imageFiles';

const INTERMEDIATE_QUALITY = 0.95;

/**
 * Returns operation(scaledUri) for a temporary copy of the photo at uri. The images service scales
 * it off the JavaScript thread, which a 12 MP decode in Skia would block.
 */
export async function runWithScaledPhoto(
  { files, images, logger },
  { uri, maxLongEdge },
  operation,
) {
  const scaledPhoto = await images.encodeJpeg(uri, { maxLongEdge, quality: INTERMEDIATE_QUALITY });
  try {
    return await operation(scaledPhoto.uri);
  } finally {
    await files.deleteFile(scaledPhoto.uri).catch(logger.logError);
  }
}

/** Returns the photo at uri as a Skia image within maxLongEdge. The caller disposes of it. */
export function decodePhoto(services, uri, maxLongEdge) {
  return runWithScaledPhoto(services, { uri, maxLongEdge }, (scaledUri) =>
    decodeImageFile(services, scaledUri),
  );
}
