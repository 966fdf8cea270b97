import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createWasmGraphics } from '../../dev/wasm/graphics';
import { createWasmPoseModels } from '../../dev/wasm/poseModels';

const CANVAS_KIT_PATH = 'canvaskit-wasm/bin/full/canvaskit.wasm';
const LITE_RT_PATH = '@litertjs/core/wasm/litert_wasm_compat_internal.wasm';
const FONT_PATHS = {
  regular: '@expo-google-fonts/montserrat/400Regular/Montserrat_400Regular.ttf',
  bold: '@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf',
};
const MODEL_PATHS = {
  detector: '@mediapipe/pose/pose_solution_packed_assets.data',
  landmarker: '@mediapipe/pose/pose_landmark_full.tflite',
};

function resolvePackageFile(relativePath) {
  return path.join(__dirname, '../../node_modules', relativePath);
}

function readPackageFile(relativePath) {
  return new Uint8Array(readFileSync(resolvePackageFile(relativePath)));
}

// The runtimes are required on first use, and are shared by all tests of a file.
const sharedGraphics = createWasmGraphics({
  createSkia() {
    const { loadWasmSkia } = require('../../dev/wasm/skia');
    return loadWasmSkia(resolvePackageFile(CANVAS_KIT_PATH));
  },
  readFontBytes: (weight) => readPackageFile(FONT_PATHS[weight]),
});

const sharedPoseModels = createWasmPoseModels((modelName) => {
  const { loadWasmModel } = require('../../dev/wasm/liteRt');
  return loadWasmModel(resolvePackageFile(LITE_RT_PATH), readPackageFile(MODEL_PATHS[modelName]));
});

/** Returns a new object on each call, so that a test can replace a method without a reset. */
export function createNodeGraphics() {
  return { ...sharedGraphics };
}

export function createNodePoseModels() {
  return { ...sharedPoseModels };
}
