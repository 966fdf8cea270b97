import { limitSize } from '../../src/lib/graphics/geometry';
import { encodeBitmap } from './images';

/** The images service on the browser's decoder, which runs off the main thread as the native one does. */
export class BrowserImages {
  constructor({ files }) {
    this.files = files;
  }

  async encodeJpeg(sourceUri, { maxLongEdge, quality }) {
    const bitmap = await createImageBitmap(new Blob([await this.files.readBytes(sourceUri)]));
    const size = limitSize(bitmap, maxLongEdge);
    const uri = this.files.getCacheUri(`ImageManipulator/${crypto.randomUUID()}.jpg`);
    await this.files.writeBytes(uri, await encodeBitmap(bitmap, size, quality));
    return { uri, ...size };
  }
}
