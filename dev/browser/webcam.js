import { createCamera } from '../../src/services/camera';
import { SAMPLE_SIZE } from '../sampleData/sampleNames';
import { encodeBitmap, fetchBitmap } from './images';

const FRAME_SIZE = { width: 480, height: 640 };

/** The real camera adapter. Its data URLs are cropped to 3:4 and written to files, as on a phone. */
export function createWebcam({ files }) {
  const camera = createCamera();

  async function storeCapture(capture, size) {
    const uri = files.getCacheUri(`Camera/${crypto.randomUUID()}.jpg`);
    await files.writeBytes(uri, await encodeBitmap(await fetchBitmap(capture.uri), size));
    return { uri, ...size };
  }

  return {
    ...camera,
    takePhoto: async () => storeCapture(await camera.takePhoto(), SAMPLE_SIZE),
    sampleFrame: async () => storeCapture(await camera.sampleFrame(), FRAME_SIZE),
  };
}
