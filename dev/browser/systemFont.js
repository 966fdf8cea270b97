import interFont from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { getAssetUrl } from '../wasm/assets';

/**
 * Stands Inter in for the phone's system font. It is registered under the name that
 * react-native-web's font stack lists after Apple's, so a Mac still uses its own.
 */
export async function loadSystemFont() {
  const fontFace = new FontFace('Segoe UI', `url("${getAssetUrl(interFont)}")`, {
    weight: '100 900',
  });
  document.fonts.add(await fontFace.load());
}
