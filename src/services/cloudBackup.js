import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

export function createCloudBackup() {
  return {
    /**
     * Excludes an existing directory and its contents from iCloud backup. On Android,
     * allowBackup: false in app.json excludes the whole app.
     */
    async excludeDirectory(uri) {
      if (Platform.OS === 'ios') {
        await requireNativeModule('FileAccess').excludeFromBackup(uri);
      }
    },
  };
}
