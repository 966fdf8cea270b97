export class FakeClock {
  offsetMs = 0;

  getNow() {
    return Date.now() + this.offsetMs;
  }
}
