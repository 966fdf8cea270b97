import { getPhotoLandmarks, setPhotoLandmarks } from '../../db/photoRepository';
import { runWithScaledPhoto } from '../graphics/photoDecoding';
import { detectLandmarks } from '../vision/detectPose';

const DETECTION_LONG_EDGE = 1280;

/** Returns the photo's landmarks, or null without a person. Detection runs once per photo. */
export async function loadLandmarks(services, photo) {
  const { database, files, logger } = services;
  const storedLandmarks = await getPhotoLandmarks(database, photo.id);
  if (storedLandmarks !== undefined) {
    return storedLandmarks;
  }
  const landmarks = await runWithScaledPhoto(
    services,
    { uri: files.getDocumentUri(photo.fileUri), maxLongEdge: DETECTION_LONG_EDGE },
    (scaledUri) => detectLandmarks(services, scaledUri),
  );
  await setPhotoLandmarks(database, photo.id, landmarks).catch(logger.logError);
  return landmarks;
}
