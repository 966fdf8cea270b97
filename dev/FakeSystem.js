import appConfig from '../app.json';

export class FakeSystem {
  locale = { languageCode: 'en', measurementSystem: 'metric' };
  settingsOpenCount = 0;
  appStateListeners = new Set();
  backButtonListeners = new Set();

  getAppVersion() {
    return appConfig.expo.version;
  }

  getLocale() {
    return this.locale;
  }

  hideSplashScreen() {}

  async applyAppearance() {}

  async openSettings() {
    this.settingsOpenCount += 1;
  }

  subscribeToAppState(listener) {
    this.appStateListeners.add(listener);
    return () => {
      this.appStateListeners.delete(listener);
    };
  }

  subscribeToBackButton(listener) {
    this.backButtonListeners.add(listener);
    return () => {
      this.backButtonListeners.delete(listener);
    };
  }

  // The methods below are not part of the service.

  /** appState is 'active', 'inactive' or 'background'. */
  setAppState(appState) {
    this.appStateListeners.forEach((listener) => listener(appState));
  }

  pressBackButton() {
    [...this.backButtonListeners].at(-1)?.();
  }
}
