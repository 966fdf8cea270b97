import {
  LIBRARY_DIRECTORY,
  MANIFEST_FILE_NAME,
  REPLACED_LIBRARY_DIRECTORY,
  RESTORE_READY_DIRECTORY,
  RESTORE_STAGING_DIRECTORY,
} from '../../constants/storagePaths';
import { countSavedCheckIns } from '../../db/checkInRepository';
import { throwIfAborted } from '../../utils/async';
import { runWithErrorCode } from '../../utils/CodedError';
import { discardDirectory } from '../library/temporaryFiles';
import { readSettings, writeSettings } from '../settings/settings';
import { extractBackup, readManifest } from './extractBackup';
import { prepareStagedLibrary } from './stagedLibrary';

// A restore is staged, then committed by one rename. The next start-up switches to it, so the same
// code completes a normal restore and an interrupted one.

export function discardStagedRestore(services) {
  return discardDirectory(services, services.files.getDocumentUri(RESTORE_STAGING_DIRECTORY));
}

/**
 * Extracts and validates a backup without touching the library. Returns its summary, with createdAt
 * and missingPhotoCount. Throws a CodedError that names what is wrong with the file.
 */
export async function stageRestore(services, pickedFile, task) {
  const { cloudBackup, files } = services;
  const stagingUri = files.getDocumentUri(RESTORE_STAGING_DIRECTORY);
  try {
    await files.deleteDirectory(stagingUri);
    await files.createDirectory(stagingUri);
    await cloudBackup.excludeDirectory(stagingUri);
    const { createdAt } = await extractBackup(services, { pickedFile, stagingUri }, task);
    const summary = await runWithErrorCode('damaged', () =>
      prepareStagedLibrary(services, stagingUri),
    );
    throwIfAborted(task.signal);
    return { ...summary, createdAt };
  } catch (error) {
    await discardStagedRestore(services);
    throw error;
  }
}

/** Restart the app after this resolves. */
export function commitRestore({ files }) {
  return files.moveDirectory(
    files.getDocumentUri(RESTORE_STAGING_DIRECTORY),
    files.getDocumentUri(RESTORE_READY_DIRECTORY),
  );
}

/** Replaces the library with a committed restore, if there is one. The database must be closed. */
export async function switchToRestoredLibrary({ files }) {
  const readyUri = files.getDocumentUri(RESTORE_READY_DIRECTORY);
  const libraryUri = files.getDocumentUri(LIBRARY_DIRECTORY);
  const replacedUri = files.getDocumentUri(REPLACED_LIBRARY_DIRECTORY);
  if (!(await files.hasDirectory(readyUri))) {
    return;
  }
  if (await files.hasDirectory(libraryUri)) {
    await files.deleteDirectory(replacedUri);
    await files.moveDirectory(libraryUri, replacedUri);
  }
  await files.moveDirectory(readyUri, libraryUri);
}

/** Once the library has opened, applies a restored manifest and deletes what a restore left behind. */
export async function finishRestore(services) {
  const { database, files } = services;
  const libraryUri = files.getDocumentUri(LIBRARY_DIRECTORY);
  const manifestUri = `${libraryUri}/${MANIFEST_FILE_NAME}`;
  if (await files.hasFile(manifestUri)) {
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
  await discardDirectory(services, files.getDocumentUri(REPLACED_LIBRARY_DIRECTORY));
  await discardStagedRestore(services);
}
