import { ImageFormat } from '@shopify/react-native-skia/lib/module/skia/types';
import { runInDisposalScope } from './disposal';
import { getImageSize, limitSize } from './geometry';
import { resizeImage } from './render';

const DEFAULT_JPEG_QUALITY = 90;
const PNG_QUALITY = 100;

/** Returns the image stored at uri. The caller disposes of it. */
export async function decodeImageFile({ files, graphics }, uri) {
  const [skia, bytes] = await Promise.all([graphics.loadSkia(), files.readBytes(uri)]);
  // Native Data.fromBytes reads the whole ArrayBuffer and ignores byteOffset and byteLength.
  const isWholeBuffer = bytes.byteLength === bytes.buffer.byteLength;
  const data = skia.Data.fromBytes(isWholeBuffer ? bytes : new Uint8Array(bytes));
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) {
    throw new Error(`Cannot decode the image at ${uri}`);
  }
  return image;
}

/**
 * Returns the image stored at uri with no edge longer than maxEdge. The caller disposes of it.
 * Use it for an image that is drawn repeatedly: native Skia can decode a large file on every draw.
 */
export function decodeScaledImageFile(services, uri, maxEdge) {
  return runInDisposalScope(async (trackResource) => {
    const image = trackResource(await decodeImageFile(services, uri));
    return resizeImage(services, image, limitSize(getImageSize(image), maxEdge));
  });
}

async function writeImage({ files }, image, uri, { format, quality }) {
  const bytes = image.encodeToBytes(format, quality);
  if (!bytes) {
    throw new Error(`Cannot encode a ${image.width()}x${image.height()} image for ${uri}`);
  }
  await files.writeBytes(uri, bytes);
}

/** quality ranges from 1 to 100. JPEG has no alpha channel, so image must be opaque. */
export function writeJpeg(services, image, uri, quality = DEFAULT_JPEG_QUALITY) {
  return writeImage(services, image, uri, { format: ImageFormat.JPEG, quality });
}

export function writePng(services, image, uri) {
  return writeImage(services, image, uri, { format: ImageFormat.PNG, quality: PNG_QUALITY });
}
