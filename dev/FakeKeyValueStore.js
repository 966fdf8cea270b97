const DIRECTORY_URI = 'file:///preferences';

/** Keeps each value as a file of FakeFiles, so it persists and fills up together with them. */
export class FakeKeyValueStore {
  constructor({ files }) {
    this.files = files;
  }

  async readValue(key) {
    return this.getEntry(key);
  }

  async writeValue(key, value) {
    this.setEntry(key, value);
  }

  async mergeValue(key, changes) {
    this.setEntry(key, { ...this.getEntry(key), ...changes });
  }

  // The methods below are not part of the service.

  getEntry(key) {
    const bytes = this.files.bytesByUri.get(`${DIRECTORY_URI}/${key}`);
    return bytes ? JSON.parse(new TextDecoder().decode(bytes)) : null;
  }

  setEntry(key, value) {
    this.files.addEntry(`${DIRECTORY_URI}/${key}`, new TextEncoder().encode(JSON.stringify(value)));
  }
}
