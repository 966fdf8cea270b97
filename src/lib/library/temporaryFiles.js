import { CACHE_DIRECTORIES, TEMPORARY_DIRECTORY } from '../../constants/storagePaths';

// An Android mail app can read an attachment after the share sheet has returned.
const SHARED_FILE_RETENTION_MS = 10 * 60 * 1000;

export function createTemporaryDirectoryUri({ files, ids }) {
  return files.getCacheUri(`${TEMPORARY_DIRECTORY}/${ids.createId()}`);
}

/** Never rejects: the next launch deletes what remains. */
export function discardDirectory({ files, logger }, directoryUri) {
  return files.deleteDirectory(directoryUri).catch(logger.logError);
}

export function discardSharedDirectory(services, directoryUri) {
  setTimeout(() => discardDirectory(services, directoryUri), SHARED_FILE_RETENTION_MS);
}

/** Returns operation(directoryUri), and deletes the directory afterwards. */
export async function runInTemporaryDirectory(services, operation) {
  const directoryUri = createTemporaryDirectoryUri(services);
  try {
    return await operation(directoryUri);
  } finally {
    await discardDirectory(services, directoryUri);
  }
}

/** Removes a directory by one rename, so a deletion that fails midway leaves no part of it in place. */
export async function removeDirectoryAtomically(services, directoryUri) {
  const { files } = services;
  if (await files.hasDirectory(directoryUri)) {
    await runInTemporaryDirectory(services, (uri) => files.moveDirectory(directoryUri, uri));
  }
}

/** Like runInTemporaryDirectory, for an operation that hands its files to the share sheet. */
export async function runInSharedDirectory(services, operation) {
  const directoryUri = createTemporaryDirectoryUri(services);
  try {
    return await operation(directoryUri);
  } finally {
    discardSharedDirectory(services, directoryUri);
  }
}

export async function discardCachedFiles(services) {
  for (const directory of CACHE_DIRECTORIES) {
    await discardDirectory(services, services.files.getCacheUri(directory));
  }
}
