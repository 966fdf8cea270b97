export class FakeAppLock {
  hasPasscode = true;
  shouldSucceed = true;
  promptCount = 0;

  async isAvailable() {
    return this.hasPasscode;
  }

  async authenticateUser() {
    this.promptCount += 1;
    return this.shouldSucceed;
  }
}
