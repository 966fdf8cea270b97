import landmarkerModule from '@mediapipe/pose/pose_landmark_full.tflite';
import detectorModule from '@mediapipe/pose/pose_solution_packed_assets.data';
import { Mutex } from 'async-mutex';
import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

async function loadModel(assetModule) {
  // In an Android release build, an asset module resolves to a resource name, not to a URL.
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return loadTensorflowModel({ url: asset.localUri }, []);
}

// TFLite ignores an input of the wrong length and runs on the previous one.
function assertInputLength(model, input) {
  const expectedLength = model.inputs[0].shape.reduce((product, size) => product * size);
  if (input.length !== expectedLength) {
    throw new Error(`Invalid input length ${input.length}; expected ${expectedLength}`);
  }
}

function createModelRunner(assetModule) {
  const mutex = new Mutex();
  let model;

  // The interpreter reuses its buffers, so runs are serialized and their outputs are copied.
  return (input) =>
    mutex.runExclusive(async () => {
      model ??= await loadModel(assetModule);
      assertInputLength(model, input);
      const outputBuffers = await model.run([input.buffer]);
      return outputBuffers.map((buffer) => new Float32Array(buffer).slice());
    });
}

/**
 * Each method takes the input tensor as a Float32Array and resolves to the output tensors, in the
 * model's order. A model loads on its first run.
 */
export function createPoseModels() {
  return {
    runDetector: createModelRunner(detectorModule),
    runLandmarker: createModelRunner(landmarkerModule),
  };
}
