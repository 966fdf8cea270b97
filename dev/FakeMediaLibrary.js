import { getFileName } from '../src/domain/paths';

/** An in-memory photo library. */
export class FakeMediaLibrary {
  isPermissionGranted = true;
  shouldFail = false;
  /** Each entry is { uri, name, bytes }. */
  savedFiles = [];

  constructor({ files }) {
    this.files = files;
  }

  async saveFile(uri) {
    if (!this.isPermissionGranted) {
      return 'denied';
    }
    if (this.shouldFail) {
      throw new Error(`Cannot create an asset from ${uri}`);
    }
    this.savedFiles.push({ uri, name: getFileName(uri), bytes: await this.files.readBytes(uri) });
    return 'saved';
  }
}
