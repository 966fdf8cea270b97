import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import createCanvasKit from 'canvaskit-wasm/bin/full/canvaskit.js';

/** Returns the Skia API over CanvasKit. wasmLocation is a URL in a browser and a path in Node. */
export async function loadWasmSkia(wasmLocation) {
  return JsiSkApi(await createCanvasKit({ locateFile: () => wasmLocation }));
}
