import { clear, del, entries, set, setMany } from 'idb-keyval';
import { FakeFiles } from '../FakeFiles';

const MISSING_FILE_URL = 'data:,';

/** FakeFiles with object URLs for display, and a copy in IndexedDB that survives a reload. */
export class BrowserFiles extends FakeFiles {
  isPersistent = false;
  urlsByBytes = new WeakMap();

  async loadStoredFiles() {
    this.bytesByUri = new Map(await entries());
    this.isPersistent = true;
  }

  async replaceStoredFiles() {
    await clear();
    await setMany([...this.bytesByUri]);
    this.isPersistent = true;
  }

  async clearStoredFiles() {
    this.isPersistent = false;
    await clear();
  }

  getDisplayUri(uri) {
    const bytes = this.bytesByUri.get(uri);
    if (!bytes) {
      return MISSING_FILE_URL;
    }
    if (!this.urlsByBytes.has(bytes)) {
      this.urlsByBytes.set(bytes, URL.createObjectURL(new Blob([bytes])));
    }
    return this.urlsByBytes.get(bytes);
  }

  shouldPersist(uri) {
    return this.isPersistent && !uri.startsWith(this.getCacheUri(''));
  }

  setEntry(uri, bytes) {
    super.setEntry(uri, bytes);
    if (this.shouldPersist(uri)) {
      set(uri, bytes);
    }
  }

  removeEntry(uri) {
    super.removeEntry(uri);
    if (this.shouldPersist(uri)) {
      del(uri);
    }
  }
}
