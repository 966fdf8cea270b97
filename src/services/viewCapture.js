import { captureRef } from 'react-native-view-shot';

export function createViewCapture() {
  return {
    /** Returns the JPEG bytes of a mounted view, at the screen's pixel density. */
    async captureJpeg(view) {
      // A 'tmpfile' result would be outside the directories that expo-file-system may delete from.
      const base64 = await captureRef(view, { format: 'jpg', quality: 0.95, result: 'base64' });
      return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    },
  };
}
