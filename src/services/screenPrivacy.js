import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Hides the app's content in the app switcher. Android can do so only by blocking screenshots too. */
export function createScreenPrivacy() {
  if (Platform.OS === 'ios') {
    return {
      blocksScreenshots: false,
      setCoverEnabled: (isEnabled) =>
        isEnabled
          ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
          : ScreenCapture.disableAppSwitcherProtectionAsync(),
    };
  }
  return {
    blocksScreenshots: true,
    async setCoverEnabled(isEnabled) {
      // The library ignores a repeated prevent call, although a recreated activity has lost the flag.
      await ScreenCapture.allowScreenCaptureAsync();
      if (isEnabled) {
        await ScreenCapture.preventScreenCaptureAsync();
      }
    },
  };
}
