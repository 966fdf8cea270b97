import { getFileName } from '../src/domain/paths';

/** Records each share with its files' bytes, which stay readable after the files are deleted. */
export class FakeSharing {
  /** The result of shareFiles: 'shared' or 'dismissed' as on iOS, or 'unknown' as on Android. */
  result = 'shared';
  shouldFail = false;
  /** Each entry has the options of one call and files: [{ uri, name, bytes }]. */
  shares = [];

  constructor({ files }) {
    this.files = files;
  }

  async shareFile({ uri, ...options }) {
    await this.recordShare([uri], options);
    return 'unknown';
  }

  async shareFiles({ uris, ...options }) {
    const uncachedUri = uris.find((uri) => !uri.startsWith(this.files.getCacheUri('')));
    if (uncachedUri) {
      throw new Error(`shareFiles requires files in the cache directory; received ${uncachedUri}`);
    }
    await this.recordShare(uris, options);
    return this.result;
  }

  // The method below is not part of the service.

  async recordShare(uris, options) {
    if (this.shouldFail) {
      throw new Error('The share sheet failed to open');
    }
    const files = [];
    for (const uri of uris) {
      files.push({ uri, name: getFileName(uri), bytes: await this.files.readBytes(uri) });
    }
    this.shares.push({ ...options, files });
  }
}
