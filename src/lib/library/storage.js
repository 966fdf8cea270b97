import { FREE_SPACE_MARGIN_BYTES } from '../../constants/limits';
import { PHOTO_DIRECTORY } from '../../constants/storagePaths';
import { CodedError } from '../../utils/CodedError';

// The zip library and SQLite distinguish a failed disk operation from bad data only in the message.
const STORAGE_FAILURE_PATTERN =
  /\b(ENOSPC|EIO|No space left|failed to write|disk is full|disk I\/O error)\b/;

export function getPhotoPath(photoId) {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

/** Throws a CodedError with code 'lowStorage' unless requiredBytes and the margin are free. */
export async function assertFreeSpace({ files }, requiredBytes = 0) {
  const freeBytes = await files.getFreeBytes();
  const minimumBytes = requiredBytes + FREE_SPACE_MARGIN_BYTES;
  // freeBytes is null when iOS cannot report it; a full disk then fails the write itself.
  if (freeBytes !== null && freeBytes < minimumBytes) {
    throw new CodedError(
      'lowStorage',
      `freeBytes is ${freeBytes}; expected at least ${minimumBytes}`,
    );
  }
}

/** Returns whether error, or the error that a CodedError wraps, reports a full or failing disk. */
export function isStorageFailure(error) {
  const nativeError = error instanceof CodedError ? error.cause : error;
  return STORAGE_FAILURE_PATTERN.test(nativeError?.message ?? '');
}

/**
 * Moves each { uri, path } file to its path in the document directory, or copies it if it has
 * isSourceKept, then runs writeRows(transaction). A row therefore never precedes its file.
 * On failure, the new files are deleted.
 */
export async function commitFiles({ database, files, logger }, newFiles, writeRows) {
  try {
    for (const { uri, path, isSourceKept } of newFiles) {
      const targetUri = files.getDocumentUri(path);
      await (isSourceKept ? files.copyFile(uri, targetUri) : files.moveFile(uri, targetUri));
    }
    return await database.runTransaction(writeRows);
  } catch (error) {
    for (const { path } of newFiles) {
      await files.deleteFile(files.getDocumentUri(path)).catch(logger.logError);
    }
    throw error;
  }
}
