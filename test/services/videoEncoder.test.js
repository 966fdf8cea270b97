import { File } from 'expo-file-system';
import { createVideoEncoder } from '../../src/services/videoEncoder';
import { mockLocalModule } from './mockLocalModule';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const VIDEO = {
  frameUris: ['file:///cache/0.jpg', 'file:///cache/1.jpg'],
  frameDurationMs: 500,
  width: 1080,
  height: 1440,
  outputUri: 'file:///cache/exports/prep.mp4',
};

let encoder;
let outputFile;

beforeEach(() => {
  encoder = mockLocalModule('VideoEncoder');
  outputFile = { exists: false, delete: jest.fn(), parentDirectory: { create: jest.fn() } };
  File.mockReturnValue(outputFile);
});

test('passes the frames and settings to the native encoder', async () => {
  await createVideoEncoder().encodeVideo(VIDEO);

  expect(encoder.encodeVideo).toHaveBeenCalledWith(
    VIDEO.frameUris,
    500,
    1080,
    1440,
    VIDEO.outputUri,
  );
});

test('rounds frameDurationMs to an integer', async () => {
  await createVideoEncoder().encodeVideo({ ...VIDEO, frameDurationMs: 699.99 });

  const [, frameDurationMs] = encoder.encodeVideo.mock.lastCall;
  expect(frameDurationMs).toBe(700);
});

test('creates the output directory', async () => {
  await createVideoEncoder().encodeVideo(VIDEO);

  expect(outputFile.parentDirectory.create).toHaveBeenCalledWith({
    intermediates: true,
    idempotent: true,
  });
});

test('deletes an earlier video at outputUri', async () => {
  outputFile.exists = true;

  await createVideoEncoder().encodeVideo(VIDEO);

  expect(outputFile.delete).toHaveBeenCalledTimes(1);
});

test('reports progress', async () => {
  const onProgress = jest.fn();
  encoder.encodeVideo.mockImplementation(async () => encoder.emit('onProgress', { progress: 0.5 }));

  await createVideoEncoder().encodeVideo(VIDEO, { onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('ignores progress after the call has ended', async () => {
  const onProgress = jest.fn();
  await createVideoEncoder().encodeVideo(VIDEO, { onProgress });

  encoder.emit('onProgress', { progress: 0.5 });

  expect(onProgress).not.toHaveBeenCalled();
});

test('rejects without a partial file when the last write fails', async () => {
  encoder.encodeVideo.mockImplementation(async () => {
    outputFile.exists = true;
    throw new Error('Disk full');
  });

  await expect(createVideoEncoder().encodeVideo(VIDEO)).rejects.toThrow('Disk full');
  expect(outputFile.delete).toHaveBeenCalledTimes(1);
});

test('cancels a stalled encoder when the signal is aborted', async () => {
  const controller = new AbortController();
  encoder.encodeVideo.mockReturnValue(
    new Promise((resolve, reject) => {
      encoder.cancelEncoding.mockImplementation(async () => reject(new Error('Job was cancelled')));
    }),
  );
  const encoding = createVideoEncoder().encodeVideo(VIDEO, { signal: controller.signal });

  controller.abort();

  await expect(encoding).rejects.toMatchObject({ name: 'AbortError' });
});

test('does not start with a signal that is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  const encoding = createVideoEncoder().encodeVideo(VIDEO, { signal: controller.signal });

  await expect(encoding).rejects.toMatchObject({ name: 'AbortError' });
  expect(encoder.encodeVideo).not.toHaveBeenCalled();
});
