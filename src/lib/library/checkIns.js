import { getCheckIn, listSavedCheckIns, updateCheckIn } from '../../db/checkInRepository';
import { listCheckInPhotos } from '../../db/photoRepository';
import { formatInstant } from '../../domain/dates';
import { applyMeasurementChanges } from '../numbers/measurements';
import { deletePhotoRows, deleteQueuedFiles } from './deletion';

/** Returns the check-in with its `photos`, or null. */
export async function getCheckInWithPhotos({ database }, checkInId) {
  const checkIn = await getCheckIn(database, checkInId);
  return checkIn && { ...checkIn, photos: await listCheckInPhotos(database, [checkInId]) };
}

/** Takes the options of listSavedCheckIns. */
export async function listCheckInsWithPhotos({ database }, options) {
  const checkIns = await listSavedCheckIns(database, options);
  const checkInIds = checkIns.map((checkIn) => checkIn.id);
  const photos = await listCheckInPhotos(database, checkInIds);
  return checkIns.map((checkIn) => ({
    ...checkIn,
    photos: photos.filter((photo) => photo.checkInId === checkIn.id),
  }));
}

/**
 * Stores the note and measurements, marks the check-in as saved and deletes its other burst shots.
 * Idempotent; returns true only for the call that changed the status.
 */
export async function commitCheckIn(services, { checkInId, note, measurementChanges }) {
  const { clock, database, ids } = services;
  const isFirstSave = await database.runTransaction(async (transaction) => {
    const { showId, localDate, status } = await getCheckIn(transaction, checkInId);
    await applyMeasurementChanges(transaction, ids, {
      showId,
      date: localDate,
      measurementChanges,
    });
    await updateCheckIn(transaction, checkInId, { note: note || null });
    if (status === 'saved') {
      return false;
    }
    const photos = await listCheckInPhotos(transaction, [checkInId]);
    const rejectedPhotos = photos.filter((photo) => !photo.isKeeper);
    await deletePhotoRows(transaction, rejectedPhotos);
    await updateCheckIn(transaction, checkInId, {
      status: 'saved',
      savedAt: formatInstant(clock.getNow()),
    });
    return true;
  });
  await deleteQueuedFiles(services);
  return isFirstSave;
}
