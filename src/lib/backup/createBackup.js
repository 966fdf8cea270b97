import moment from 'moment';
import {
  DATABASE_FILE_NAME,
  DATABASE_PATH,
  MANIFEST_FILE_NAME,
  PHOTO_DIRECTORY,
} from '../../constants/storagePaths';
import { getLibrarySummary, writeSnapshot } from '../../db/backupQueries';
import { createManifest } from '../../domain/backupFormat';
import { formatInstant } from '../../domain/dates';
import { convertUriToPath } from '../../domain/paths';
import { deleteQueuedFiles } from '../library/deletion';
import { assertFreeSpace } from '../library/storage';
import { runInTemporaryDirectory } from '../library/temporaryFiles';

const ZIP_PROGRESS_SHARE = 0.8;

/** Returns getLibrarySummary with the approximate byteCount of a backup. */
export async function estimateBackup({ database, files }) {
  const photoBytes = await files.getDirectorySize(files.getDocumentUri(PHOTO_DIRECTORY));
  const databaseBytes = await files.getFileSize(files.getDocumentUri(DATABASE_PATH));
  return { ...(await getLibrarySummary(database)), byteCount: photoBytes + databaseBytes };
}

// The iOS zip backend ignores write errors.
async function verifyZip({ archive }, zipUri, sourceFiles) {
  const entries = await archive.listEntries(zipUri);
  const sizesByPath = new Map(entries.map(({ path, size }) => [path, size]));
  const mismatch = sourceFiles.find(({ name, size }) => sizesByPath.get(name) !== size);
  if (mismatch) {
    throw new Error(
      `Entry ${mismatch.name} has size ${sizesByPath.get(mismatch.name)}; expected ${mismatch.size}`,
    );
  }
}

/** Writes one verified zip to destination, a result of pickDestination. Returns { createdAt, byteCount }. */
export async function createBackup(
  services,
  { settings, destination },
  { signal, onProgress, reportProgress },
) {
  const { archive, clock, database, files } = services;
  await deleteQueuedFiles(services);
  await assertFreeSpace(services, (await estimateBackup(services)).byteCount);

  return runInTemporaryDirectory(services, async (directoryUri) => {
    const createdAt = formatInstant(clock.getNow());
    const manifestUri = `${directoryUri}/${MANIFEST_FILE_NAME}`;
    const snapshotUri = `${directoryUri}/${DATABASE_FILE_NAME}`;
    const photoDirectoryUri = files.getDocumentUri(PHOTO_DIRECTORY);
    await files.writeText(manifestUri, JSON.stringify(createManifest(settings, createdAt)));
    await writeSnapshot(database, convertUriToPath(snapshotUri));
    const sourceFiles = [
      ...(await files.listFiles(directoryUri)),
      ...(await files.listFiles(photoDirectoryUri)),
    ];

    const zipUri = `${directoryUri}/Quarter-Turn_${moment(createdAt).format('YYYY-MM-DD_HHmmss')}.zip`;
    await archive.createZip([manifestUri, snapshotUri, photoDirectoryUri], zipUri, {
      signal,
      onProgress: (fraction) => onProgress(fraction * ZIP_PROGRESS_SHARE),
    });
    await verifyZip(services, zipUri, sourceFiles);
    const byteCount = await files.getFileSize(zipUri);
    await reportProgress(ZIP_PROGRESS_SHARE);
    await destination.writeFile(zipUri, signal);
    return { createdAt, byteCount };
  });
}
