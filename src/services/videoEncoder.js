import { requireNativeModule } from 'expo';
import { File } from 'expo-file-system';
import { throwIfAborted } from '../utils/async';

function deleteExistingFile(file) {
  if (file.exists) {
    file.delete();
  }
}

export function createVideoEncoder() {
  const encoder = requireNativeModule('VideoEncoder');

  return {
    /**
     * Encodes opaque JPEG frames of one even size as an H.264 MP4, one video at a time.
     * onProgress receives a fraction from 0 to 1. Aborting signal rejects with an AbortError.
     * A rejection leaves no file at outputUri.
     */
    async encodeVideo(video, { onProgress, signal } = {}) {
      const { frameUris, frameDurationMs, width, height, outputUri } = video;
      throwIfAborted(signal);
      const outputFile = new File(outputUri);
      outputFile.parentDirectory.create({ intermediates: true, idempotent: true });
      // AVAssetWriter fails if its output file exists.
      deleteExistingFile(outputFile);

      const handleProgress = (event) => onProgress?.(event.progress);
      const handleAbort = () => encoder.cancelEncoding();
      const subscription = encoder.addListener('onProgress', handleProgress);
      signal?.addEventListener('abort', handleAbort);
      try {
        await encoder.encodeVideo(frameUris, Math.round(frameDurationMs), width, height, outputUri);
        throwIfAborted(signal);
      } catch (error) {
        deleteExistingFile(outputFile);
        throwIfAborted(signal);
        throw error;
      } finally {
        subscription.remove();
        signal?.removeEventListener('abort', handleAbort);
      }
    },
  };
}
