/** Copies the photos in selection to the cache, as the system pickers do. */
export class FakePhotoPicker {
  /** Each entry is { name, bytes, exifDate? }. An empty selection simulates a cancellation. */
  selection = [];
  shouldFail = false;
  /** Each entry is { source, limit }, where source is 'photos' or 'files'. */
  calls = [];

  constructor({ files }) {
    this.files = files;
  }

  async pickFromPhotos(limit) {
    return this.copySelection('photos', limit);
  }

  async pickFromFiles(limit) {
    return this.copySelection('files', limit);
  }

  // The method below is not part of the service.

  async copySelection(source, limit) {
    this.calls.push({ source, limit });
    if (this.shouldFail) {
      throw new Error(`The ${source} picker failed to open`);
    }
    const photos = [];
    for (const { name, bytes, exifDate = null } of this.selection.slice(0, limit)) {
      const uri = this.files.getCacheUri(`ImagePicker/${this.calls.length}-${photos.length}.jpg`);
      await this.files.writeBytes(uri, bytes);
      photos.push({ uri, name, exifDate });
    }
    return photos;
  }
}
