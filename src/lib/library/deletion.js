import { deleteCheckIn } from '../../db/checkInRepository';
import {
  deleteFileDeletions,
  insertFileDeletions,
  listFileDeletions,
} from '../../db/fileDeletionRepository';
import { deletePhoto, getPhoto, listCheckInPhotos, listShowPhotos } from '../../db/photoRepository';
import { deleteShow, ensureActiveShow } from '../../db/showRepository';

function queuePhotoFiles(transaction, photos) {
  const paths = photos.flatMap((photo) => [photo.fileUri, photo.thumbnailUri, photo.cutoutUri]);
  return insertFileDeletions(transaction, paths.filter(Boolean));
}

/** Deletes the rows and queues their files. Call deleteQueuedFiles after the transaction commits. */
export async function deletePhotoRows(transaction, photos) {
  await queuePhotoFiles(transaction, photos);
  for (const photo of photos) {
    await deletePhoto(transaction, photo.id);
  }
}

/** Never rejects: the rows are already committed, and the next launch repeats what failed. */
export async function deleteQueuedFiles({ database, files, logger }) {
  try {
    const deletedPaths = [];
    for (const path of await listFileDeletions(database)) {
      await files
        .deleteFile(files.getDocumentUri(path))
        .then(() => deletedPaths.push(path), logger.logError);
    }
    if (deletedPaths.length > 0) {
      await deleteFileDeletions(database, deletedPaths);
    }
  } catch (error) {
    logger.logError(error);
  }
}

export async function removePhoto(services, photoId) {
  await services.database.runTransaction(async (transaction) => {
    await deletePhotoRows(transaction, [await getPhoto(transaction, photoId)]);
  });
  await deleteQueuedFiles(services);
}

/** Keeps the measurements of the check-in's date. */
export async function removeCheckIn(services, checkInId) {
  await services.database.runTransaction(async (transaction) => {
    await queuePhotoFiles(transaction, await listCheckInPhotos(transaction, [checkInId]));
    await deleteCheckIn(transaction, checkInId);
  });
  await deleteQueuedFiles(services);
}

/** Keeps the show's measurements, with showId set to null. */
export async function removeShow(services, showId) {
  await services.database.runTransaction(async (transaction) => {
    await queuePhotoFiles(transaction, await listShowPhotos(transaction, showId));
    await deleteShow(transaction, showId);
    await ensureActiveShow(transaction);
  });
  await deleteQueuedFiles(services);
}
