import { getPhotoLandmarks, setPhotoLandmarks } from '../../db/photoRepository';
import { detectLandmarks } from '../vision/detectPose';

/** Returns the photo's landmarks, or null without a person. Detection runs once per photo. */
export async function loadLandmarks(services, photo) {
  const { database, files, logger } = services;
  const storedLandmarks = await getPhotoLandmarks(database, photo.id);
  if (storedLandmarks !== undefined) {
    return storedLandmarks;
  }
  const landmarks = await detectLandmarks(services, files.getDocumentUri(photo.fileUri));
  await setPhotoLandmarks(database, photo.id, landmarks).catch(logger.logError);
  return landmarks;
}
