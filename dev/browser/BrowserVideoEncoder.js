/** Encodes an H.264 MP4 with WebCodecs, so that the preview can play a timelapse. */
export class BrowserVideoEncoder {
  constructor({ files }) {
    this.files = files;
  }

  async encodeVideo(video, { onProgress, signal } = {}) {
    const { frameUris, frameDurationMs, width, height, outputUri } = video;
    const { BufferTarget, CanvasSource, Mp4OutputFormat, Output, Quality } =
      await import('./mediabunny');
    const frameDurationSeconds = frameDurationMs / 1000;
    const canvas = new OffscreenCanvas(width, height);
    const source = new CanvasSource(canvas, { codec: 'avc', quality: new Quality('high') });
    const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
    output.addVideoTrack(source);

    await output.start();
    try {
      for (const [frameIndex, frameUri] of frameUris.entries()) {
        signal?.throwIfAborted();
        await this.drawFrame(canvas, frameUri);
        await source.add(frameIndex * frameDurationSeconds, frameDurationSeconds);
        onProgress?.((frameIndex + 1) / frameUris.length);
      }
    } catch (error) {
      await output.cancel();
      throw error;
    }
    await output.finalize();
    signal?.throwIfAborted();
    await this.files.writeBytes(outputUri, new Uint8Array(output.target.buffer));
  }

  // The method below is not part of the service.

  async drawFrame(canvas, frameUri) {
    const bitmap = await createImageBitmap(new Blob([await this.files.readBytes(frameUri)]));
    canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    bitmap.close();
  }
}
