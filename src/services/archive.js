import {
  cancel,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import { convertUriToPath } from '../domain/paths';
import { throwIfAborted } from '../utils/async';

/** The library emits an event for each file; onProgress receives each whole percent once. */
function subscribeToProgress(onProgress) {
  let reportedPercent = 0;
  return subscribe(({ progress }) => {
    const percent = Math.floor(progress * 100);
    // Android counts its sources as it reaches them, so it reports 100% after each single file.
    if (percent > reportedPercent && percent < 100) {
      reportedPercent = percent;
      onProgress?.(percent / 100);
    }
  });
}

async function runOperation({ signal, onProgress }, operation) {
  throwIfAborted(signal);
  const subscription = subscribeToProgress(onProgress);
  // The library's own signal option rejects while native code still writes, which defeats cleanup.
  signal.addEventListener('abort', cancel);
  try {
    await operation();
  } finally {
    signal.removeEventListener('abort', cancel);
    subscription.remove();
  }
  throwIfAborted(signal);
}

/** Every URI must be a local file:// URI. The library does not percent-decode paths itself. */
export function createArchive() {
  return {
    /** Each source is a file or a flat directory; all files become root entries. */
    createZip(sourceUris, zipUri, { signal, onProgress }) {
      return runOperation({ signal, onProgress }, () =>
        zip(sourceUris.map(convertUriToPath), convertUriToPath(zipUri), {
          compressionLevel: NO_COMPRESSION,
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
      return runOperation({ signal, onProgress }, () =>
        unzip(convertUriToPath(zipUri), convertUriToPath(directoryUri), { entries: entryPaths }),
      );
    },
  };
}
