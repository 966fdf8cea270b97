const DOCUMENT_DIRECTORY_URI = 'file:///documents';
const CACHE_DIRECTORY_URI = 'file:///cache';
export const DEFAULT_FREE_BYTES = 32e9;

/** An in-memory file system. A directory exists while it contains a file. */
export class FakeFiles {
  bytesByUri = new Map();
  documentDirectoryUri = DOCUMENT_DIRECTORY_URI;
  freeBytes = DEFAULT_FREE_BYTES;

  getDocumentUri(path) {
    return `${this.documentDirectoryUri}/${path}`;
  }

  getCacheUri(path) {
    return `${CACHE_DIRECTORY_URI}/${path}`;
  }

  getDisplayUri(uri) {
    return uri;
  }

  async getFreeBytes() {
    return this.freeBytes;
  }

  async hasFile(uri) {
    return this.bytesByUri.has(uri);
  }

  async getFileSize(uri) {
    return this.getEntry(uri).length;
  }

  async readBytes(uri) {
    return this.getEntry(uri);
  }

  async readHeader(uri, byteCount) {
    return this.getEntry(uri).slice(0, byteCount);
  }

  async readText(uri) {
    return new TextDecoder().decode(this.getEntry(uri));
  }

  async writeBytes(uri, bytes) {
    this.addEntry(uri, bytes);
  }

  async writeText(uri, text) {
    this.addEntry(uri, new TextEncoder().encode(text));
  }

  async copyFile(sourceUri, targetUri) {
    this.addEntry(targetUri, this.getEntry(sourceUri));
  }

  async moveFile(sourceUri, targetUri) {
    this.moveEntry(sourceUri, targetUri);
  }

  async deleteFile(uri) {
    this.removeEntry(uri);
  }

  async hasDirectory(uri) {
    return this.listUris(uri).length > 0;
  }

  async getDirectorySize(uri) {
    return this.listUris(uri).reduce((sum, fileUri) => sum + this.getEntry(fileUri).length, 0);
  }

  async createDirectory() {}

  async listFiles(directoryUri) {
    return this.listUris(directoryUri)
      .map((uri) => ({
        uri,
        name: uri.slice(directoryUri.length + 1),
        size: this.getEntry(uri).length,
      }))
      .filter((file) => !file.name.includes('/'));
  }

  async moveDirectory(sourceUri, targetUri) {
    if (this.listUris(targetUri).length > 0) {
      throw new Error(`Destination already exists: ${targetUri}`);
    }
    for (const uri of this.listUris(sourceUri)) {
      this.moveEntry(uri, targetUri + uri.slice(sourceUri.length));
    }
  }

  async deleteDirectory(directoryUri) {
    this.listUris(directoryUri).forEach((uri) => this.removeEntry(uri));
  }

  // The methods below are not part of the service; other fakes and tests call them.

  /** Returns the URI of every file under directoryUri, at any depth. */
  listUris(directoryUri) {
    return [...this.bytesByUri.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
  }

  getEntry(uri) {
    if (!this.bytesByUri.has(uri)) {
      throw new Error(`No such file: ${uri}`);
    }
    return this.bytesByUri.get(uri);
  }

  addEntry(uri, bytes) {
    if (this.freeBytes !== null && bytes.length > this.freeBytes) {
      throw new Error(`No space left on device: ${uri}`);
    }
    this.setEntry(uri, bytes);
  }

  moveEntry(sourceUri, targetUri) {
    this.setEntry(targetUri, this.getEntry(sourceUri));
    this.removeEntry(sourceUri);
  }

  setEntry(uri, bytes) {
    this.bytesByUri.set(uri, bytes);
  }

  removeEntry(uri) {
    this.bytesByUri.delete(uri);
  }
}
