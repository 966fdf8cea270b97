import { throwIfAborted, waitForDuration } from '../../utils/async';

export const SAMPLE_INTERVAL_MS = 120;

// The first frames after the camera starts can fail or be black.
const RETRY_TIMEOUT_MS = 3000;

async function analyzeOnce({ camera, files }, analyzeFrame) {
  const { uri } = await camera.sampleFrame();
  try {
    return await analyzeFrame(uri);
  } finally {
    await files.deleteFile(uri);
  }
}

/** Samples a frame and returns analyzeFrame(uri). Retries a failure for RETRY_TIMEOUT_MS. */
export async function analyzeSample(services, signal, analyzeFrame) {
  const deadlineMs = services.clock.getNow() + RETRY_TIMEOUT_MS;
  while (true) {
    try {
      throwIfAborted(signal);
      const result = await analyzeOnce(services, analyzeFrame);
      throwIfAborted(signal);
      return result;
    } catch (error) {
      if (signal.aborted || services.clock.getNow() >= deadlineMs) {
        throw error;
      }
      await waitForDuration(SAMPLE_INTERVAL_MS, signal);
    }
  }
}
