import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState, BackHandler, Linking } from 'react-native';

/** Each subscribe method returns its unsubscribe function. */
export function createSystem() {
  return {
    getAppVersion: () => Constants.expoConfig.version,
    /** Includes languageCode and measurementSystem. */
    getLocale: () => getLocales()[0],
    hideSplashScreen: () => SplashScreen.hide(),
    openSettings: () => Linking.openSettings(),

    /** Makes native views, such as pickers and the keyboard, follow the app's appearance. */
    async applyAppearance(appearance, backgroundColor) {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
      await setBackgroundColorAsync(backgroundColor);
    },

    subscribeToAppState(listener) {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },

    /** The most recent listener consumes the press. */
    subscribeToBackButton(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
