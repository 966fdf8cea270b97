/** A network connection that tests and the control panel switch with setOnline. */
export class FakeNetwork {
  isConnected = true;
  listeners = new Set();

  async isOnline() {
    return this.isConnected;
  }

  addListener(listener) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  // The method below is not part of the service.

  setOnline(isOnline) {
    if (isOnline !== this.isConnected) {
      this.isConnected = isOnline;
      this.listeners.forEach((listener) => listener(isOnline));
    }
  }
}
