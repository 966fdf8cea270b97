import { DATABASE_FILE_NAME, PHOTO_DIRECTORY_NAME } from '../../constants/storagePaths';
import { getDivision } from '../../data/divisions';
import {
  assertAppSchema,
  assertIntegrity,
  findUnsafeNamePart,
  getLibrarySummary,
  listPhotoFiles,
} from '../../db/backupQueries';
import { listMetrics } from '../../db/customMetricRepository';
import { createDatabase } from '../../db/database';
import { deleteFileDeletions, listFileDeletions } from '../../db/fileDeletionRepository';
import { findKeeper } from '../../db/keeperQueries';
import { openDatabase } from '../../db/openDatabase';
import { deletePhoto, setKeeper, updatePhoto } from '../../db/photoRepository';
import { getPlan } from '../../db/sessionPlanRepository';
import { listShows } from '../../db/showRepository';
import { getFileName, isPhotoPath } from '../../domain/paths';
import { isSameSlot } from '../../domain/poses';
import { CodedError, runWithErrorCode } from '../../utils/CodedError';

const DERIVED_COLUMNS = ['thumbnailUri', 'cutoutUri'];

async function openStagedDatabase(sqlite, uri) {
  const unmigratedDatabase = createDatabase(await sqlite.openConnection(uri));
  try {
    await assertAppSchema(unmigratedDatabase);
  } finally {
    await unmigratedDatabase.closeConnection();
  }
  return openDatabase(sqlite, uri);
}

/** Reads what the app needs at launch, so a missing table or an unknown value fails here instead. */
async function assertReadable(database) {
  await listMetrics(database);
  await findKeeper(database, {});
  for (const show of await listShows(database)) {
    if (!getDivision(show.division) || !(await getPlan(database, show.id))) {
      throw new Error(`Show ${show.id} has no plan, or the unknown division ${show.division}`);
    }
  }
}

function listStoredPaths(photos) {
  return photos
    .flatMap((photo) => [photo.fileUri, photo.thumbnailUri, photo.cutoutUri])
    .filter((path) => path !== null);
}

async function assertSafePaths(database, photos) {
  const paths = [...listStoredPaths(photos), ...(await listFileDeletions(database))];
  const unsafeValue =
    paths.find((path) => !isPhotoPath(path)) ?? (await findUnsafeNamePart(database));
  if (unsafeValue !== null) {
    throw new CodedError('unsafePath', `Stored value ${unsafeValue} could escape its directory`);
  }
}

async function listValidPhotos(database) {
  await assertIntegrity(database);
  const photos = await listPhotoFiles(database);
  await assertSafePaths(database, photos);
  await assertReadable(database);
  return photos;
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
  const imageFiles = await files.listFiles(`${stagingUri}/${PHOTO_DIRECTORY_NAME}`);
  const fileNames = new Set(imageFiles.filter((file) => file.size > 0).map((file) => file.name));
  const database = await runWithErrorCode('damaged', () =>
    openStagedDatabase(sqlite, `${stagingUri}/${DATABASE_FILE_NAME}`),
  );
  try {
    const photos = await runWithErrorCode('damaged', () => listValidPhotos(database));
    const missingPhotoCount = await database.runTransaction(async (transaction) => {
      // The first launch must not delete a file that a row names.
      await deleteFileDeletions(transaction, listStoredPaths(photos));
      return removeMissingFiles(transaction, photos, fileNames);
    });
    return { ...(await getLibrarySummary(database)), missingPhotoCount };
  } finally {
    await database.closeConnection();
  }
}
