import { getPhotoLandmarks, setPhotoLandmarks } from '../../db/photoRepository';
import { runWithScaledPhoto } from '../graphics/photoDecoding';
import { detectLandmarks, MAX_PHOTO_EDGE } from '../vision/detectPose';

/** Returns the photo's landmarks, or null without a person. Detection runs once per photo. */
export async function loadLandmarks(services, photo) {
  const { database, files, logger } = services;
  const storedLandmarks = await getPhotoLandmarks(database, photo.id);
  if (storedLandmarks !== undefined) {
    return storedLandmarks;
  }
  const landmarks = await runWithScaledPhoto(
    services,
    { uri: files.getDocumentUri(photo.fileUri), maxLongEdge: MAX_PHOTO_EDGE },
    (scaledUri) => detectLandmarks(services, scaledUri),
  );
  await setPhotoLandmarks(database, photo.id, landmarks).catch(logger.logError);
  return landmarks;
}
