import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Share from 'react-native-share';

/** Both methods resolve with 'shared', 'dismissed' or 'unknown'. No value implies delivery. */
export function createSharing() {
  return {
    async shareFile({ uri, mimeType, title }) {
      await shareAsync(uri, { mimeType, dialogTitle: title });
      return 'unknown';
    },

    /**
     * uris must be in the cache directory: the library's Android FileProvider excludes documents.
     * Only Android prefills email.
     */
    async shareFiles({ uris, subject, email, message }) {
      const result = await Share.open({ urls: uris, subject, email, message, failOnCancel: false });
      // Android reports a sent e-mail and a cancellation alike.
      if (Platform.OS === 'android') {
        return 'unknown';
      }
      return result.success ? 'shared' : 'dismissed';
    },
  };
}
