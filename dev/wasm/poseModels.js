import { memoizeAsync } from './memoizeAsync';

/** Builds the poseModels service from a host's compileModel('detector' | 'landmarker'). */
export function createWasmPoseModels(compileModel) {
  const loadModel = memoizeAsync(compileModel);

  async function runNamedModel(modelName, input) {
    const runModel = await loadModel(modelName);
    return runModel(input);
  }

  return {
    runDetector: (input) => runNamedModel('detector', input),
    runLandmarker: (input) => runNamedModel('landmarker', input),
  };
}
