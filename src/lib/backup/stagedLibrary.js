import { DATABASE_FILE_NAME, PHOTO_DIRECTORY_NAME } from '../../constants/storagePaths';
import { getDivision } from '../../data/divisions';
import { assertIntegrity, getLibrarySummary, listPhotoFiles } from '../../db/backupQueries';
import { listMetrics } from '../../db/customMetricRepository';
import { listFileDeletions } from '../../db/fileDeletionRepository';
import { openDatabase } from '../../db/openDatabase';
import { deletePhoto, setKeeper, updatePhoto } from '../../db/photoRepository';
import { getPlan } from '../../db/sessionPlanRepository';
import { listShows } from '../../db/showRepository';
import { getFileName, isPhotoPath } from '../../domain/paths';
import { isSameSlot } from '../../domain/poses';
import { CodedError } from '../../utils/CodedError';

const DERIVED_COLUMNS = ['thumbnailUri', 'cutoutUri'];

/** Reads what the app needs at launch, so a missing table or an unknown value fails here instead. */
async function assertReadable(database) {
  await assertIntegrity(database);
  await listMetrics(database);
  for (const show of await listShows(database)) {
    if (!getDivision(show.division) || !(await getPlan(database, show.id))) {
      throw new Error(`Show ${show.id} has no plan, or the unknown division ${show.division}`);
    }
  }
}

async function assertSafePaths(database, photos) {
  const photoPaths = photos.flatMap((photo) => [
    photo.fileUri,
    photo.thumbnailUri,
    photo.cutoutUri,
  ]);
  const paths = [...photoPaths, ...(await listFileDeletions(database))];
  const unsafePath = paths.find((path) => path !== null && !isPhotoPath(path));
  if (unsafePath !== undefined) {
    throw new CodedError('unsafePath', `Stored path ${unsafePath} is outside the photo directory`);
  }
}

/** Deletes the rows of missing originals and clears missing derived files. Returns the deleted count. */
async function removeMissingFiles(transaction, photos, fileNames) {
  const hasFile = (path) => fileNames.has(getFileName(path));
  const presentPhotos = photos.filter((photo) => hasFile(photo.fileUri));
  const missingPhotos = photos.filter((photo) => !hasFile(photo.fileUri));
  const burstShots = presentPhotos.filter((photo) => !photo.isKeeper);

  for (const photo of missingPhotos) {
    await deletePhoto(transaction, photo.id);
    const otherShot = burstShots.find(
      (shot) => shot.checkInId === photo.checkInId && isSameSlot(shot, photo),
    );
    if (photo.isKeeper && otherShot) {
      await setKeeper(transaction, otherShot);
    }
  }
  for (const photo of presentPhotos) {
    for (const column of DERIVED_COLUMNS.filter((name) => photo[name] && !hasFile(photo[name]))) {
      await updatePhoto(transaction, photo.id, { [column]: null });
    }
  }
  return missingPhotos.length;
}

/** Migrates and validates the library at stagingUri. Returns its summary with missingPhotoCount. */
export async function prepareStagedLibrary({ files, sqlite }, stagingUri) {
  const database = await openDatabase(sqlite, `${stagingUri}/${DATABASE_FILE_NAME}`);
  try {
    await assertReadable(database);
    const photos = await listPhotoFiles(database);
    await assertSafePaths(database, photos);
    const imageFiles = await files.listFiles(`${stagingUri}/${PHOTO_DIRECTORY_NAME}`);
    const fileNames = new Set(imageFiles.map((file) => file.name));
    const missingPhotoCount = await database.runTransaction((transaction) =>
      removeMissingFiles(transaction, photos, fileNames),
    );
    return { ...(await getLibrarySummary(database)), missingPhotoCount };
  } finally {
    await database.closeConnection();
  }
}
