import { Platform } from 'react-native';

export class FakeScreenPrivacy {
  blocksScreenshots = Platform.OS === 'android';
  isCoverEnabled = false;

  async setCoverEnabled(isEnabled) {
    this.isCoverEnabled = isEnabled;
  }
}
