import { Asset, requestPermissionsAsync } from 'expo-media-library';

const IS_WRITE_ONLY = true;

export function createMediaLibrary() {
  return {
    /** Requests add-only access and saves a photo or video. Resolves with 'saved' or 'denied'. */
    async saveFile(uri) {
      const permission = await requestPermissionsAsync(IS_WRITE_ONLY);
      if (!permission.granted) {
        return 'denied';
      }
      await Asset.create(uri);
      return 'saved';
    },
  };
}
