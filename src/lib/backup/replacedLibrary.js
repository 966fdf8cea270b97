import {
  LIBRARY_DIRECTORY,
  PHOTO_DIRECTORY,
  PHOTO_DIRECTORY_NAME,
  REPLACED_LIBRARY_DIRECTORY,
} from '../../constants/storagePaths';
import { isDerivedPath } from '../../domain/paths';
import { removeDirectoryAtomically } from '../library/temporaryFiles';

// The athlete cannot save photos out of a library whose database does not open. A restore over such
// a library therefore keeps each original that the backup lacks, until the athlete deletes it.
const RECOVERED_PHOTO_DIRECTORY = 'recovered-photos';
const RECOVERY_MARKER_FILE_NAME = 'recover-photos';

/** The marker moves with the staged library, so it takes effect only if that restore commits. */
export function requestPhotoRecovery({ files }, stagingUri) {
  return files.writeText(`${stagingUri}/${RECOVERY_MARKER_FILE_NAME}`, '');
}

async function recoverPhotos({ cloudBackup, files, logger }, replacedUri) {
  const recoveredUri = files.getDocumentUri(RECOVERED_PHOTO_DIRECTORY);
  await files.createDirectory(recoveredUri);
  await cloudBackup.excludeDirectory(recoveredUri).catch(logger.logError);
  const restoredFiles = await files.listFiles(files.getDocumentUri(PHOTO_DIRECTORY));
  const restoredSizes = new Map(restoredFiles.map(({ name, size }) => [name, size]));
  for (const { uri, name, size } of await files.listFiles(
    `${replacedUri}/${PHOTO_DIRECTORY_NAME}`,
  )) {
    if (!isDerivedPath(name) && restoredSizes.get(name) !== size) {
      await files.moveFile(uri, `${recoveredUri}/${name}`);
    }
  }
}

/** Deletes the library that a restore replaced, after any recovery that the restore requested. */
export async function deleteReplacedLibrary(services) {
  const { files } = services;
  const replacedUri = files.getDocumentUri(REPLACED_LIBRARY_DIRECTORY);
  const markerUri = files.getDocumentUri(`${LIBRARY_DIRECTORY}/${RECOVERY_MARKER_FILE_NAME}`);
  if (await files.hasFile(markerUri)) {
    await recoverPhotos(services, replacedUri);
    await files.deleteFile(markerUri);
  }
  await removeDirectoryAtomically(services, replacedUri);
}

export async function listRecoveredPhotoUris({ files }) {
  const photoFiles = await files.listFiles(files.getDocumentUri(RECOVERED_PHOTO_DIRECTORY));
  return photoFiles.map((file) => file.uri);
}

/** Adds each recovered photo to the phone's library. Resolves with 'saved' or 'denied'. */
export async function saveRecoveredPhotos(services, { reportProgress }) {
  const uris = await listRecoveredPhotoUris(services);
  for (const [index, uri] of uris.entries()) {
    if ((await services.mediaLibrary.saveFile(uri)) === 'denied') {
      return 'denied';
    }
    await reportProgress((index + 1) / uris.length);
  }
  return 'saved';
}

export function deleteRecoveredPhotos({ files }) {
  return files.deleteDirectory(files.getDocumentUri(RECOVERED_PHOTO_DIRECTORY));
}
