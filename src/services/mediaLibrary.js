import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { ensurePermission } from './permissions';

const IS_WRITE_ONLY = true;

export function createMediaLibrary() {
  return {
    /** Requests add-only access and saves a photo or video. Resolves with 'saved' or 'denied'. */
    async saveFile(uri) {
      const isGranted = await ensurePermission(
        () => getPermissionsAsync(IS_WRITE_ONLY),
        () => requestPermissionsAsync(IS_WRITE_ONLY),
      );
      if (!isGranted) {
        return 'denied';
      }
      await Asset.create(uri);
      return 'saved';
    },
  };
}
