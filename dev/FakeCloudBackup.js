/** Records the directories that are excluded from cloud backup. */
export class FakeCloudBackup {
  excludedUris = new Set();
  shouldFail = false;

  async excludeDirectory(uri) {
    if (this.shouldFail) {
      throw new Error(`Cannot set isExcludedFromBackup on ${uri}`);
    }
    this.excludedUris.add(uri);
  }
}
