import liteRtWasm from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm';
import landmarkerModule from '@mediapipe/pose/pose_landmark_full.tflite';
import detectorModule from '@mediapipe/pose/pose_solution_packed_assets.data';
import { fetchAssetBytes, getAssetUrl } from '../wasm/assets';
import { createWasmPoseModels } from '../wasm/poseModels';

const MODEL_MODULES = { detector: detectorModule, landmarker: landmarkerModule };

/** The poseModels service for a browser. LiteRT and each model are fetched on first use. */
export function createBrowserPoseModels() {
  return createWasmPoseModels(async (modelName) => {
    const [{ loadWasmModel }, modelBytes] = await Promise.all([
      import('../wasm/liteRt'),
      fetchAssetBytes(MODEL_MODULES[modelName]),
    ]);
    return loadWasmModel(getAssetUrl(liteRtWasm), modelBytes);
  });
}
