import { listContents, NO_COMPRESSION, subscribe, unzip, zip } from 'react-native-zip-archive';
import { convertUriToPath } from '../domain/paths';

async function runWithProgress(onProgress, operation) {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

/** Every URI must be a local file:// URI. The library does not percent-decode paths itself. */
export function createArchive() {
  return {
    /** Each source is a file or a flat directory; all files become root entries. */
    createZip(sourceUris, zipUri, { signal, onProgress }) {
      return runWithProgress(onProgress, () =>
        zip(sourceUris.map(convertUriToPath), convertUriToPath(zipUri), {
          compressionLevel: NO_COMPRESSION,
          signal,
        }),
      );
    },

    /** Returns { path, size } for each entry, where size is uncompressed. */
    async listEntries(zipUri) {
      const entries = await listContents(convertUriToPath(zipUri));
      return entries.map(({ path, size }) => ({ path, size }));
    },

    /** Extracts entryPaths or, without it, every entry. */
    extractZip(zipUri, directoryUri, { entryPaths, signal, onProgress }) {
      return runWithProgress(onProgress, () =>
        unzip(convertUriToPath(zipUri), convertUriToPath(directoryUri), {
          entries: entryPaths,
          signal,
        }),
      );
    },
  };
}
