import {
  LIBRARY_DIRECTORY,
  MANIFEST_FILE_NAME,
  REPLACED_LIBRARY_DIRECTORY,
  RESTORE_READY_DIRECTORY,
  RESTORE_STAGING_DIRECTORY,
} from '../../constants/storagePaths';
import { getLibrarySummary } from '../../db/backupQueries';
import { countSavedCheckIns } from '../../db/checkInRepository';
import { throwIfAborted } from '../../utils/async';
import { CodedError } from '../../utils/CodedError';
import { clearCoachQueue, readCoachLink } from '../coach/coachLink';
import { isStorageFailure } from '../library/storage';
import { discardDirectory, removeDirectoryAtomically } from '../library/temporaryFiles';
import { readSettings, writeSettings } from '../settings/settings';
import { extractBackup, readManifest } from './extractBackup';
import { deleteReplacedLibrary, requestPhotoRecovery } from './replacedLibrary';
import { prepareStagedLibrary } from './stagedLibrary';

// A restore is staged, then committed by one rename. The next start-up switches to it, so the same
// code completes a normal restore and an interrupted one.

export function discardStagedRestore(services) {
  return discardDirectory(services, services.files.getDocumentUri(RESTORE_STAGING_DIRECTORY));
}

/**
 * Returns the summary of the library that a restore would replace, with pendingCheckInCount. Returns
 * null when the database is not open or cannot be read, which must not prevent a restore.
 */
export async function readCurrentSummary(services) {
  if (!services.database) {
    return null;
  }
  try {
    const summary = await getLibrarySummary(services.database);
    const { pendingCheckInIds } = await readCoachLink(services);
    return { ...summary, pendingCheckInCount: pendingCheckInIds.length };
  } catch (error) {
    services.logger.logError(error);
    return null;
  }
}

/**
 * Extracts and validates a backup without touching the library. Returns its summary, with createdAt
 * and missingPhotoCount. Throws a CodedError that names what is wrong with the file or the storage.
 */
export async function stageRestore(services, pickedFile, task) {
  const { cloudBackup, files, logger } = services;
  const stagingUri = files.getDocumentUri(RESTORE_STAGING_DIRECTORY);
  try {
    await files.deleteDirectory(stagingUri);
    await files.createDirectory(stagingUri);
    await cloudBackup.excludeDirectory(stagingUri).catch(logger.logError);
    const { createdAt } = await extractBackup(services, { pickedFile, stagingUri }, task);
    const summary = await prepareStagedLibrary(services, stagingUri);
    throwIfAborted(task.signal);
    return { ...summary, createdAt };
  } catch (error) {
    await discardStagedRestore(services);
    // An athlete who is told that a sound backup is damaged might delete it.
    throw isStorageFailure(error)
      ? new CodedError('storageFailure', error.message, { cause: error })
      : error;
  }
}

/** Restart the app after this resolves. shouldRecoverPhotos keeps the originals that the backup lacks. */
export async function commitRestore(services, { shouldRecoverPhotos }) {
  const { files } = services;
  const stagingUri = files.getDocumentUri(RESTORE_STAGING_DIRECTORY);
  const readyUri = files.getDocumentUri(RESTORE_READY_DIRECTORY);
  if (shouldRecoverPhotos) {
    await requestPhotoRecovery(services, stagingUri);
  }
  // An earlier restore can have failed to switch.
  await removeDirectoryAtomically(services, readyUri);
  await files.moveDirectory(stagingUri, readyUri);
}

/** Replaces the library with a committed restore, if there is one. The database must be closed. */
export async function switchToRestoredLibrary(services) {
  const { files } = services;
  const readyUri = files.getDocumentUri(RESTORE_READY_DIRECTORY);
  const libraryUri = files.getDocumentUri(LIBRARY_DIRECTORY);
  const replacedUri = files.getDocumentUri(REPLACED_LIBRARY_DIRECTORY);
  const hasLibrary = await files.hasDirectory(libraryUri);
  if (!(await files.hasDirectory(readyUri))) {
    if (!hasLibrary && (await files.hasDirectory(replacedUri))) {
      await files.moveDirectory(replacedUri, libraryUri);
    }
    return;
  }
  // The backup's version of a queued check-in can hold a photo that the athlete has since deleted.
  await clearCoachQueue(services);
  if (hasLibrary) {
    await deleteReplacedLibrary(services);
    await files.moveDirectory(libraryUri, replacedUri);
  }
  await files.moveDirectory(readyUri, libraryUri);
}

async function applyRestoredManifest(services) {
  const { database, files } = services;
  const libraryUri = files.getDocumentUri(LIBRARY_DIRECTORY);
  const manifestUri = `${libraryUri}/${MANIFEST_FILE_NAME}`;
  if (!(await files.hasFile(manifestUri))) {
    return;
  }
  const { createdAt, preferences } = await readManifest(services, libraryUri);
  const { freeCheckInsUsed } = await readSettings(services);
  await writeSettings(services, {
    ...preferences,
    hasCompletedFirstRun: true,
    lastBackupAt: createdAt,
    lastBackupBytes: null,
    freeCheckInsUsed: Math.max(freeCheckInsUsed, await countSavedCheckIns(database)),
  });
  await files.deleteFile(manifestUri);
}

/**
 * Once the library has opened, deletes what a restore left behind and applies its manifest. Never
 * rejects: the library is usable without these steps, and the next launch repeats what failed.
 */
export async function finishRestore(services) {
  await deleteReplacedLibrary(services).catch(services.logger.logError);
  await discardStagedRestore(services);
  await applyRestoredManifest(services).catch(services.logger.logError);
}
