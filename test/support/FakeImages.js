import { SAMPLE_SIZE } from '../../dev/sampleData/sampleNames';
import { limitSize } from '../../src/lib/graphics/geometry';

/** Copies the source instead of decoding it, and reports the size that a sample would have. */
export class FakeImages {
  calls = [];

  constructor({ files }) {
    this.files = files;
  }

  async encodeJpeg(sourceUri, options) {
    this.calls.push({ sourceUri, ...options });
    const uri = this.files.getCacheUri(`ImageManipulator/${this.calls.length}.jpg`);
    this.files.addEntry(uri, this.files.getEntry(sourceUri));
    return { uri, ...limitSize(SAMPLE_SIZE, options.maxLongEdge) };
  }
}
