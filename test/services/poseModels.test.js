import { loadTensorflowModel } from 'react-native-fast-tflite';
import { createPoseModels } from '../../src/services/poseModels';

jest.mock('@mediapipe/pose/pose_landmark_full.tflite', () => 'landmarker');
jest.mock('@mediapipe/pose/pose_solution_packed_assets.data', () => 'detector');
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///cache/${name}` }) }),
  },
}));

const INPUT = Float32Array.of(1, 2);

// Like the native interpreter, it reuses one buffer for all runs. Its output equals its input.
function createEchoModel() {
  const tensor = new Float32Array(2);
  return {
    inputs: [{ shape: [1, 2] }],
    async run([inputBuffer]) {
      tensor.set(new Float32Array(inputBuffer));
      await Promise.resolve();
      return [tensor.buffer];
    },
  };
}

beforeEach(() => {
  loadTensorflowModel.mockReset().mockResolvedValue(createEchoModel());
});

test('loads no model before the first run', () => {
  createPoseModels();

  expect(loadTensorflowModel).not.toHaveBeenCalled();
});

test.each([
  ['runDetector', 'file:///cache/detector'],
  ['runLandmarker', 'file:///cache/landmarker'],
])('%s loads %s once, without a delegate', async (methodName, url) => {
  const poseModels = createPoseModels();

  await Promise.all([poseModels[methodName](INPUT), poseModels[methodName](INPUT)]);

  expect(loadTensorflowModel.mock.calls).toEqual([[{ url }, []]]);
});

test('gives each concurrent run its own output', async () => {
  const { runDetector } = createPoseModels();

  const outputs = await Promise.all([runDetector(INPUT), runDetector(Float32Array.of(3, 4))]);

  expect(outputs).toEqual([[Float32Array.of(1, 2)], [Float32Array.of(3, 4)]]);
});

test('rejects an input of the wrong length', async () => {
  await expect(createPoseModels().runDetector(new Float32Array(3))).rejects.toThrow(
    'Invalid input length 3; expected 2',
  );
});

test('loads the model again after a failed load', async () => {
  const { runDetector } = createPoseModels();
  loadTensorflowModel.mockRejectedValueOnce(new Error('Out of memory'));
  await expect(runDetector(INPUT)).rejects.toThrow('Out of memory');

  expect(await runDetector(INPUT)).toEqual([INPUT]);
});
