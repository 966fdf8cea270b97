import { getFileName } from '../src/domain/paths';

const EXTERNAL_DIRECTORY_URI = 'content://backups';

/** Stores backups outside the app's directories, and picks the latest one. */
export class FakeBackupPicker {
  isCancelled = false;

  constructor({ files }) {
    this.files = files;
  }

  async pickDestination() {
    return this.isCancelled
      ? null
      : {
          writeFile: async (uri) => this.addFile(getFileName(uri), await this.files.readBytes(uri)),
        };
  }

  async pickFile() {
    const uri = this.files.listUris(EXTERNAL_DIRECTORY_URI).at(-1);
    return this.isCancelled || !uri
      ? null
      : { uri, size: this.files.getEntry(uri).length, isTemporaryCopy: false };
  }

  // The method below is not part of the service.

  addFile(name, bytes) {
    this.files.removeEntry(`${EXTERNAL_DIRECTORY_URI}/${name}`);
    this.files.setEntry(`${EXTERNAL_DIRECTORY_URI}/${name}`, bytes);
  }
}
