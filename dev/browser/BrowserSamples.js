import { THUMBNAIL_LONG_EDGE } from '../../src/constants/limits';
import { limitSize } from '../../src/lib/graphics/geometry';
import { SAMPLE_SIZE } from '../sampleData/sampleNames';
import { fetchAssetBytes, getAssetUrl } from '../wasm/assets';
import { memoizeAsync } from '../wasm/memoizeAsync';
import { encodeBitmap, fetchBitmap } from './images';

const sampleModules = require.context('../samples', true, /\.jpg$/);

/** Reads dev/samples, scaled to `size`. */
export class BrowserSamples {
  constructor(size = SAMPLE_SIZE) {
    this.size = size;
  }

  getSampleUri(name) {
    return getAssetUrl(sampleModules(`./${name}.jpg`));
  }

  readSample = memoizeAsync((name) =>
    this.size === SAMPLE_SIZE
      ? fetchAssetBytes(sampleModules(`./${name}.jpg`))
      : this.scaleSample(name, this.size),
  );

  readThumbnail = memoizeAsync((name) =>
    this.scaleSample(name, limitSize(SAMPLE_SIZE, THUMBNAIL_LONG_EDGE)),
  );

  async scaleSample(name, size) {
    return encodeBitmap(await fetchBitmap(this.getSampleUri(name)), size);
  }
}
