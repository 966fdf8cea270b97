import { getFileName } from '../src/domain/paths';
import { throwIfAborted } from '../src/utils/async';

const EXTERNAL_DIRECTORY_URI = 'content://backups';

/** Stores backups outside the app's directories, and picks the latest one. */
export class FakeBackupPicker {
  isCancelled = false;

  constructor({ files }) {
    this.files = files;
  }

  async pickDestination() {
    return this.isCancelled ? null : { writeFile: (uri, signal) => this.copyFile(uri, signal) };
  }

  async pickFile() {
    const uri = this.files.listUris(EXTERNAL_DIRECTORY_URI).at(-1);
    return this.isCancelled || !uri
      ? null
      : { uri, size: this.files.getEntry(uri).length, isTemporaryCopy: false };
  }

  // The methods below are not part of the service.

  async copyFile(uri, signal) {
    const bytes = await this.files.readBytes(uri);
    throwIfAborted(signal);
    this.addFile(getFileName(uri), bytes);
  }

  addFile(name, bytes) {
    this.files.removeEntry(`${EXTERNAL_DIRECTORY_URI}/${name}`);
    this.files.setEntry(`${EXTERNAL_DIRECTORY_URI}/${name}`, bytes);
  }
}
