import {
  DATABASE_FILE_NAME,
  MANIFEST_FILE_NAME,
  PHOTO_DIRECTORY_NAME,
} from '../../constants/storagePaths';
import { hasDatabaseEntry, validateEntries, validateManifest } from '../../domain/backupFormat';
import { CodedError, runWithErrorCode } from '../../utils/CodedError';
import { assertFreeSpace } from '../library/storage';
import { runInTemporaryDirectory } from '../library/temporaryFiles';

const ZIP_SIGNATURE = 'PK';

async function copyLocally(services, { uri, size, isTemporaryCopy }, zipUri) {
  if (isTemporaryCopy) {
    await services.files.moveFile(uri, zipUri);
  } else {
    await assertFreeSpace(services, size);
    await services.files.copyFile(uri, zipUri);
  }
}

async function listValidEntries({ archive, files }, zipUri) {
  const signature = String.fromCharCode(...(await files.readHeader(zipUri, ZIP_SIGNATURE.length)));
  if (signature !== ZIP_SIGNATURE) {
    throw new CodedError('notZip', `The file does not start with ${ZIP_SIGNATURE}`);
  }
  // The entry list is at the end of a zip, so truncation removes it first.
  const entries = await runWithErrorCode('truncated', () => archive.listEntries(zipUri));
  validateEntries(entries);
  return entries;
}

// The iOS backend ignores an error from closing an extracted file, which leaves that file short.
async function assertExtractedSizes({ files }, directoryUri, entries) {
  const sizesByPath = new Map(entries.map(({ path, size }) => [path, size]));
  const extractedFiles = await files.listFiles(directoryUri);
  const shortFile = extractedFiles.find(({ name, size }) => size < sizesByPath.get(name));
  if (shortFile) {
    throw new CodedError(
      'storageFailure',
      `Extracted ${shortFile.size} bytes of ${shortFile.name}; expected ${sizesByPath.get(shortFile.name)}`,
    );
  }
}

/** Throws a CodedError for a manifest that is not ours, is newer, or is invalid. */
export async function readManifest({ files }, directoryUri) {
  const text = await files.readText(`${directoryUri}/${MANIFEST_FILE_NAME}`);
  const manifest = await runWithErrorCode('foreign', () => JSON.parse(text));
  return runWithErrorCode('damaged', () => validateManifest(manifest));
}

/** Extracts a result of pickFile to stagingUri, laid out like the library. Returns its manifest. */
export function extractBackup(services, { pickedFile, stagingUri }, { signal, onProgress }) {
  const { archive, files } = services;
  return runInTemporaryDirectory(services, async (directoryUri) => {
    // The zip library cannot read a content:// URI.
    const zipUri = `${directoryUri}/backup.zip`;
    await copyLocally(services, pickedFile, zipUri);
    const entries = await listValidEntries(services, zipUri);
    await runWithErrorCode('truncated', () =>
      archive.extractZip(zipUri, directoryUri, { entryPaths: [MANIFEST_FILE_NAME], signal }),
    );
    const manifest = await readManifest(services, directoryUri);
    if (!hasDatabaseEntry(entries)) {
      throw new CodedError('damaged', `The zip has no ${DATABASE_FILE_NAME}`);
    }

    const extractedBytes = entries.reduce((sum, entry) => sum + entry.size, 0);
    await assertFreeSpace(services, extractedBytes);
    const photoDirectoryUri = `${stagingUri}/${PHOTO_DIRECTORY_NAME}`;
    await runWithErrorCode('truncated', () =>
      archive.extractZip(zipUri, photoDirectoryUri, { signal, onProgress }),
    );
    await assertExtractedSizes(services, photoDirectoryUri, entries);
    for (const fileName of [DATABASE_FILE_NAME, MANIFEST_FILE_NAME]) {
      await files.moveFile(`${photoDirectoryUri}/${fileName}`, `${stagingUri}/${fileName}`);
    }
    return manifest;
  });
}
