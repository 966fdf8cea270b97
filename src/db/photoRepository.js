import { createPlaceholders, insertRow, updateRow } from './statements';

// Excludes landmarks, which only alignment and framing read.
export const PHOTO_COLUMNS = `
  photos.id, checkInId, poseId, slotIndex, orderIndex, fileUri, thumbnailUri, cutoutUri, width,
  height, isKeeper, burstIndex, source, alignTransform, poseTemplates.name AS poseName`;

export const POSE_JOIN = 'CROSS JOIN poseTemplates ON poseTemplates.id = photos.poseId';

const SELECT_PHOTOS = `SELECT ${PHOTO_COLUMNS} FROM photos ${POSE_JOIN}`;

export function parsePhoto(row) {
  return {
    ...row,
    isKeeper: Boolean(row.isKeeper),
    alignTransform: JSON.parse(row.alignTransform),
  };
}

export function insertPhoto(database, photo) {
  return insertRow(database, 'photos', photo);
}

/** Returns false when the photo no longer exists. */
export function updatePhoto(database, photoId, changes) {
  return updateRow(database, 'photos', photoId, changes);
}

export async function deletePhoto(database, photoId) {
  await database.runStatement('DELETE FROM photos WHERE id = ?', [photoId]);
}

export async function getPhoto(database, photoId) {
  const row = await database.queryRow(`${SELECT_PHOTOS} WHERE photos.id = ?`, [photoId]);
  return row && parsePhoto(row);
}

/** Returns every shot of the check-ins, in calling order. */
export async function listCheckInPhotos(database, checkInIds) {
  const rows = await database.queryRows(
    `${SELECT_PHOTOS} WHERE checkInId IN (${createPlaceholders(checkInIds)})
     ORDER BY orderIndex, burstIndex`,
    checkInIds,
  );
  return rows.map(parsePhoto);
}

export async function listShowPhotos(database, showId) {
  const rows = await database.queryRows(
    `${SELECT_PHOTOS} WHERE checkInId IN (SELECT id FROM checkIns WHERE showId = ?)`,
    [showId],
  );
  return rows.map(parsePhoto);
}

/** Returns the most recently added first. */
export function listPhotosWithoutThumbnail(database) {
  return database.queryRows(
    'SELECT id, fileUri FROM photos WHERE thumbnailUri IS NULL ORDER BY rowid DESC',
  );
}

/** Makes the photo the only keeper of its slot. */
export async function setKeeper(database, { id, checkInId, poseId, slotIndex }) {
  await database.runStatement(
    'UPDATE photos SET isKeeper = (id = ?) WHERE checkInId = ? AND poseId = ? AND slotIndex = ?',
    [id, checkInId, poseId, slotIndex],
  );
}

/** Returns undefined before detection has run, and null when it found no person. */
export async function getPhotoLandmarks(database, photoId) {
  const row = await database.queryRow('SELECT landmarks FROM photos WHERE id = ?', [photoId]);
  return row?.landmarks ? JSON.parse(row.landmarks) : undefined;
}

export function setPhotoLandmarks(database, photoId, landmarks) {
  return updatePhoto(database, photoId, { landmarks: JSON.stringify(landmarks) });
}
