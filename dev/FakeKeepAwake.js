export class FakeKeepAwake {
  tags = new Set();

  async acquireLock(tag) {
    this.tags.add(tag);
  }

  async releaseLock(tag) {
    this.tags.delete(tag);
  }
}
