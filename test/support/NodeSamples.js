import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SAMPLE_SIZE } from '../../dev/sampleData/sampleNames';
import { memoizeAsync } from '../../dev/wasm/memoizeAsync';

/** Reads dev/samples from disk. A thumbnail has the same bytes as its sample. */
export class NodeSamples {
  size = SAMPLE_SIZE;

  getSampleUri(name) {
    return path.join(__dirname, '../../dev/samples', `${name}.jpg`);
  }

  readSample = memoizeAsync(async (name) => new Uint8Array(readFileSync(this.getSampleUri(name))));

  readThumbnail = this.readSample;
}
