import { throwIfAborted, waitForAbort } from '../src/utils/async';

/** Records each call and writes a small text file in place of the video. */
export class FakeVideoEncoder {
  /** 'succeed', 'fail', or 'stall' until aborted. Both faults occur after the last frame is read. */
  mode = 'succeed';
  /** Each entry has the arguments of one call and frames, the bytes of each frame. */
  calls = [];

  constructor({ files }) {
    this.files = files;
  }

  async encodeVideo(video, { onProgress, signal } = {}) {
    const frames = [];
    this.calls.push({ ...video, frames });
    for (const frameUri of video.frameUris) {
      onProgress?.(frames.length / video.frameUris.length);
      frames.push(await this.files.readBytes(frameUri));
      throwIfAborted(signal);
    }
    if (this.mode === 'fail') {
      throw new Error(`Cannot write ${video.outputUri}`);
    }
    if (this.mode === 'stall') {
      await waitForAbort(signal);
      throwIfAborted(signal);
    }
    await this.files.writeText(video.outputUri, `${frames.length} frames`);
    onProgress?.(1);
  }
}
