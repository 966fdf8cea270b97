import { unzipSync, zipSync } from 'fflate';
import { getFileName } from '../src/domain/paths';
import { throwIfAborted } from '../src/utils/async';

/** Real zip files in FakeFiles. */
export class FakeArchive {
  /** Leaves out the last entry without an error, as the iOS backend does on a full disk. */
  shouldDropEntry = false;

  constructor({ files }) {
    this.files = files;
  }

  async createZip(sourceUris, zipUri, { signal, onProgress }) {
    throwIfAborted(signal);
    const uris = sourceUris.flatMap((uri) =>
      this.files.bytesByUri.has(uri) ? [uri] : this.files.listUris(uri),
    );
    const entries = uris.map((uri) => [getFileName(uri), this.files.getEntry(uri)]);
    if (this.shouldDropEntry) {
      entries.pop();
    }
    await this.files.writeBytes(zipUri, zipSync(Object.fromEntries(entries), { level: 0 }));
    onProgress(1);
  }

  async listEntries(zipUri) {
    const entries = [];
    unzipSync(await this.files.readBytes(zipUri), {
      filter({ name, originalSize }) {
        entries.push({ path: name, size: originalSize });
        return false;
      },
    });
    return entries;
  }

  async extractZip(zipUri, directoryUri, { entryPaths, signal, onProgress }) {
    throwIfAborted(signal);
    const bytesByPath = unzipSync(await this.files.readBytes(zipUri), {
      filter: ({ name }) => !entryPaths || entryPaths.includes(name),
    });
    for (const [path, bytes] of Object.entries(bytesByPath)) {
      await this.files.writeBytes(`${directoryUri}/${path}`, bytes);
    }
    onProgress?.(1);
  }
}
