import regularFont from '@expo-google-fonts/montserrat/400Regular/Montserrat_400Regular.ttf';
import boldFont from '@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { fetchAssetBytes, getAssetUrl } from '../wasm/assets';
import { createWasmGraphics } from '../wasm/graphics';

const FONT_MODULES = { regular: regularFont, bold: boldFont };

/** The graphics service for a browser. CanvasKit is fetched on first use. */
export function createBrowserGraphics() {
  return createWasmGraphics({
    async createSkia() {
      const { loadWasmSkia } = await import('../wasm/skia');
      return loadWasmSkia(getAssetUrl(canvasKitWasm));
    },
    readFontBytes: (weight) => fetchAssetBytes(FONT_MODULES[weight]),
  });
}
